import tailwindcss from "@tailwindcss/vite";
import { defineConfig } from "vite";

export default defineConfig({
  // Relative to the `<base>` element that the server adds, so that one build works under any path prefix.
  base: "./",
  plugins: [tailwindcss()],
  // The Content Security Policy allows no `data:` fonts.
  build: { assetsInlineLimit: 0 },
});
