@import "tailwindcss" source(".");
@import "@fontsource/barlow/400.css";
@import "@fontsource/barlow/600.css";
@import "@fontsource/barlow-semi-condensed/600.css";
@import "@fontsource/fraunces/600.css";

@plugin "../tokenPlugin.ts";

@theme {
  --font-sans: "Barlow", system-ui, sans-serif;

  --text-caption: 0.8125rem;
  --text-detail: 0.9375rem;
  --text-body: 1.0625rem;
  --text-heading: 1.3125rem;

  --animate-fade-in: fade-in 500ms ease-out;

  @keyframes fade-in {
    from {
      opacity: 0;
    }
  }
}

@utility font-title {
  font-family: "Fraunces", Georgia, serif;
  font-weight: 600;
}

@utility font-number {
  font-family: "Barlow Semi Condensed", system-ui, sans-serif;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

@utility font-overline {
  font-weight: 600;
  letter-spacing: 0.07em;
  text-transform: uppercase;
}

@utility page-column {
  @apply mx-auto w-full max-w-[84rem] px-3 sm:px-6;
}

/* Position, name, score and thru. A wider table adds the chevron, and then the holes. */
@utility standing-grid {
  @apply grid grid-cols-[1.9rem_minmax(0,1fr)_2.75rem_2.25rem] items-center gap-x-1 px-3;
  @apply min-[22.5rem]:grid-cols-[3.25rem_minmax(0,1fr)_2.75rem_2.5rem];
  @apply sm:grid-cols-[4rem_minmax(0,1fr)_4rem_4rem_2.25rem] sm:px-5;
  @apply @4xl:grid-cols-[3.75rem_minmax(0,1fr)_49%_3.5rem_2.75rem_1.75rem];
}

@layer base {
  body {
    @apply bg-background text-body leading-snug text-text antialiased;
  }

  :focus-visible {
    @apply outline-2 -outline-offset-2 outline-current;
  }

  a,
  button {
    @apply cursor-pointer active:opacity-70;
  }

  /* The TV layout is at least 80rem by 45rem, so it is the same at 720p, 1080p and 4K. */
  :root:has([data-tv]) {
    font-size: min(100vw / 80, 100vh / 45);
  }
}
