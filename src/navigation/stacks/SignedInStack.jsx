import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import useAlerts from "@hooks/useAlerts";
import useTabCounts from "@hooks/useTabCounts";
import useViewer from "@hooks/useViewer";
import * as screens from "@screens/index";
import ROUTES from "../routeNames";
import { OPS_APP, PARTNER_APP } from "./audiences";
import NotchBar from "./NotchBar";
import screenOptions from "./screenOptions";

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const useAudience = () => (useViewer().isOps ? OPS_APP : PARTNER_APP);

const TabBar = (props) => (
  <NotchBar {...props} icons={useAudience().tabs} counts={useTabCounts()} />
);

const TabScreens = () => (
  <Tabs.Navigator screenOptions={screenOptions} tabBar={(props) => <TabBar {...props} />}>
    {Object.keys(useAudience().tabs).map((name) => (
      <Tabs.Screen key={name} name={name} getComponent={() => screens[name]} />
    ))}
  </Tabs.Navigator>
);

const SignedInStack = () => {
  const { pushed } = useAudience();
  useAlerts();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name={ROUTES.Tabs} component={TabScreens} />
      {pushed.map((name) => (
        <Stack.Screen key={name} name={name} getComponent={() => screens[name]} />
      ))}
    </Stack.Navigator>
  );
};

export default SignedInStack;
