import colors from "@assets/colors";

// Each screen draws its own TitleBar.
const screenOptions = { headerShown: false, contentStyle: { backgroundColor: colors.paper } };

export default screenOptions;
