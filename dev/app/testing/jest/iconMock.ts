/** Stands in for every icon. Their SVG trees are a quarter of a screen's rendering time, and no test can see them. */
export default function Icon() {
  return null;
}
