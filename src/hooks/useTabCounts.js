/** What is waiting behind each tab, by route name. */
export default function useTabCounts() {
  return {};
}
