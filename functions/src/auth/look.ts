/** The app's look, for the mail and the page that lead into it. */
export const LOOK = {
  cobalt: '#1746C8',
  coral: '#FF7A66',
  white: '#FFFFFF',
  ground: '#F2F5FC',
  ink: '#151923',
  quietInk: '#4C5467',
  font: "'Public Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif",
};

export const LOGO_SVG = `<svg width="72" height="72" viewBox="0 0 64 64" aria-hidden="true">
<rect width="64" height="64" rx="15" fill="${LOOK.cobalt}"/>
<path d="M23 11 12 22l7 3-5 6 16 24 1-16zM41 11l11 11-7 3 5 6-16 24-1-16z" fill="${LOOK.white}"/>
<circle cx="41.3" cy="32" r="3.6" fill="${LOOK.coral}"/>
</svg>`;
