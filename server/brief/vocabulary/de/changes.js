export default {
  // How a later message revises an earlier one
};
