import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { CodeEntry, InviteSignIn, RequestAccess } from "@screens/index";
import ROUTES from "../routeNames";
import screenOptions from "./screenOptions";

const Stack = createNativeStackNavigator();

const EntryStack = () => (
  <Stack.Navigator screenOptions={screenOptions}>
    <Stack.Screen name={ROUTES.InviteSignIn} component={InviteSignIn} />
    <Stack.Screen name={ROUTES.CodeEntry} component={CodeEntry} />
    <Stack.Screen name={ROUTES.RequestAccess} component={RequestAccess} />
  </Stack.Navigator>
);

export default EntryStack;
