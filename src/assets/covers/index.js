export const SCENES = ["karst", "lantern", "terraces", "citadel", "delta", "beach", "city"];

export const coverSvg = () =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="100%" height="100%" preserveAspectRatio="xMidYMid slice"><path d="M0 0h400v300H0z" fill="#BBDEF0"/></svg>`;
