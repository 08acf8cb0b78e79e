import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { MenuDrawer } from './MenuDrawer';
import type { RootParams } from './routes';
import { ScreenBoundary } from './ScreenBoundary';

const Stack = createNativeStackNavigator<RootParams>();

export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, navigation }) => (
        <ScreenBoundary onGoHome={() => navigation.reset({ routes: [{ name: 'Menu' }] })}>
          {children}
        </ScreenBoundary>
      )}
    >
      <Stack.Screen name="Menu" component={MenuDrawer} />
    </Stack.Navigator>
  );
}
