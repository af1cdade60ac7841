function buildIcon(shapes: string): string {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">${shapes}</svg>`;
}

/** Inline SVG of the Lucide icons (ISC licence) that the app uses for the same things. */
export const ICONS = {
  alert: buildIcon('<circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/>'),
  calendar: buildIcon(
    '<rect x="3" y="4" width="18" height="18" rx="2"/><path d="M8 2v4M16 2v4M3 10h18"/>',
  ),
  check: buildIcon('<path d="M20 6 9 17l-5-5"/>'),
  expired: buildIcon(
    '<path d="M10 2h4M4.6 11a8 8 0 0 0 1.7 8.7 8 8 0 0 0 8.7 1.7M7.4 7.4a8 8 0 0 1 10.3 1 8 8 0 0 1 .9 10.2M2 2l20 20M12 12v-2"/>',
  ),
  link: buildIcon(
    '<path d="M10 13a5 5 0 0 0 7.54.54l3-3a5 5 0 0 0-7.07-7.07l-1.72 1.71M14 11a5 5 0 0 0-7.54-.54l-3 3a5 5 0 0 0 7.07 7.07l1.71-1.71"/>',
  ),
  mail: buildIcon(
    '<rect x="2" y="4" width="20" height="16" rx="2"/><path d="m22 7-8.99 5.73a2 2 0 0 1-2.01 0L2 7"/>',
  ),
  mapPin: buildIcon(
    '<path d="M20 10c0 4.99-5.54 10.19-7.4 11.8a1 1 0 0 1-1.2 0C9.54 20.19 4 14.99 4 10a8 8 0 0 1 16 0"/><circle cx="12" cy="10" r="3"/>',
  ),
  phone: buildIcon(
    '<path d="M13.83 16.57a1 1 0 0 0 1.21-.3l.36-.47A2 2 0 0 1 17 15h3a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2A18 18 0 0 1 2 4a2 2 0 0 1 2-2h3a2 2 0 0 1 2 2v3a2 2 0 0 1-.8 1.6l-.47.35a1 1 0 0 0-.29 1.23 14 14 0 0 0 6.39 6.39"/>',
  ),
  userPlus: buildIcon(
    '<circle cx="9" cy="7" r="4"/><path d="M16 21v-2a4 4 0 0 0-4-4H6a4 4 0 0 0-4 4v2M19 8v6M22 11h-6"/>',
  ),
};

export const BRAND_MARK =
  '<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 56 56" aria-hidden="true"><rect width="56" height="56" rx="14" fill="#0B7468"/><g fill="none" stroke="#fff" stroke-linecap="round"><path d="M19 15v26M37 15 19 30M26 24.5 37 41" stroke-width="3.2"/><path d="M19 15h0M19 41h0M37 15h0M37 41h0" stroke-width="8"/></g></svg>';
