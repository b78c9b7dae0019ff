import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import colors from "@assets/colors";
import ViewerProvider from "@context/ViewerProvider";
import useLiveUpdates from "@hooks/useLiveUpdates";
import useSession from "@hooks/useSession";
import { navigationRef } from "./navigationRef";
import EntryStack from "./stacks/EntryStack";
import SignedInStack from "./stacks/SignedInStack";

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } };
const keepPageTitle = { enabled: false };

const Navigation = ({ children }) => (
  <NavigationContainer ref={navigationRef} theme={theme} documentTitle={keepPageTitle}>
    {children}
  </NavigationContainer>
);

const SignedIn = ({ token }) => {
  useLiveUpdates(token);

  return (
    <ViewerProvider>
      <Navigation>
        <SignedInStack />
      </Navigation>
    </ViewerProvider>
  );
};

const RootSwitch = () => {
  const { restored, token } = useSession();
  if (!restored) return null;
  if (token) return <SignedIn key={token} token={token} />;

  return (
    <Navigation>
      <EntryStack />
    </Navigation>
  );
};

export default RootSwitch;
