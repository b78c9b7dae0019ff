/** In the page: text that leaves the screen or its box, and values that were never worded. */
export function findTextFaults() {
  const RAW =
    /undefined|NaN|\[object|\{\{|\b[a-z]+_[a-z]+\b|\d{4}-\d\d-\d\d|(?<![$\d,])\d+\.\d\d(?![\d%])/;
  const TEXT_KEY = /^[a-z]+(\.[a-z]\w*)+$/i;

  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));

  function faultOf(element) {
    const { left, right } = element.getBoundingClientRect();
    if (RAW.test(element.textContent) || TEXT_KEY.test(element.textContent)) return "raw";
    if ((left < -1 || right > window.innerWidth + 1) && !scrollsSideways(element))
      return "off screen";
    const endsInDots = getComputedStyle(element).textOverflow === "ellipsis";
    return element.scrollWidth > element.clientWidth + 1 && !endsInDots ? "clipped" : null;
  }

  return [...document.querySelectorAll("div[dir=auto], h1[dir=auto], h2[dir=auto]")]
    .filter((element) => element.clientWidth > 0 && !element.closest("[aria-hidden=true]"))
    .filter(faultOf)
    .map((element) => `${faultOf(element)}: ${element.textContent.slice(0, 80)}`);
}
