export interface PageViewProps {
  html: string;
  pages: number;
  label: string;
  /** Large enough to read, in place of a whole page's width. */
  zoomed: boolean;
  onShown: () => void;
}
