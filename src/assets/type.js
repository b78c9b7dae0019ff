const fonts = { regular: "Roboto-Regular", medium: "Roboto-Medium", bold: "Roboto-Bold" };

/** iOS offers more than three times the size, at which a title bar and a footer fill the screen. */
export const MAX_TEXT_SCALE = 2;

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

const type = {
  price: face(fonts.bold, 22, 28),
  title: face(fonts.bold, 21, 27),
  header: face(fonts.medium, 18, 24),
  section: face(fonts.bold, 18, 24),
  heading: face(fonts.bold, 16, 22),
  input: face(fonts.regular, 16, 22),
  strong: face(fonts.bold, 14, 20),
  label: face(fonts.medium, 14, 20),
  body: face(fonts.regular, 14, 20),
  tagBold: face(fonts.bold, 12, 16),
  tag: face(fonts.medium, 12, 16),
  meta: face(fonts.regular, 12, 16),
};

export default type;
