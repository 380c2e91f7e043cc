import { type ReactNode, useState } from "react";

interface SponsorLogoProps {
  logoUrl: string | null;
  /** Sets the largest size. The logo keeps its proportions inside it. */
  className: string;
}

/**
 * A logo on white in both themes, so that a dark one stays visible. The sponsor's name is always beside it, so a logo
 * that is missing or fails to load renders nothing.
 */
export function SponsorLogo({ logoUrl, className }: SponsorLogoProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (logoUrl === null || logoUrl === failedUrl) return null;
  return (
    <img
      src={logoUrl}
      alt=""
      onError={() => setFailedUrl(logoUrl)}
      className={`bg-paper object-contain ${className}`}
    />
  );
}
