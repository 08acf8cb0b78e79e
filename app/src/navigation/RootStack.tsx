import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ToastBoundary } from '@/components/ui';
import { CustomerBillScreen } from '@/screens/job/CustomerBillScreen';
import { JobScreen } from '@/screens/job/JobScreen';
import { PartsPickerScreen } from '@/screens/parts/PartsPickerScreen';
import { TakePaymentScreen } from '@/screens/payment/TakePaymentScreen';
import { SerialEntryScreen } from '@/screens/serials/SerialEntryScreen';
import { PrintPreviewScreen } from '@/screens/print/PrintPreviewScreen';
import { SignatureScreen } from '@/screens/signature/SignatureScreen';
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
          <ToastBoundary />
          {children}
        </ScreenBoundary>
      )}
    >
      <Stack.Screen name="Menu" component={MenuDrawer} />
      <Stack.Screen name="ServiceJob" component={JobScreen} />
      <Stack.Screen name="Delivery" component={JobScreen} />
      {/* Half a swipe would show the customer the Charges tab beneath. */}
      <Stack.Screen
        name="CustomerBill"
        component={CustomerBillScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="SerialEntry" component={SerialEntryScreen} />
      <Stack.Screen name="TakePayment" component={TakePaymentScreen} />
      <Stack.Screen name="PartsPicker" component={PartsPickerScreen} />
      {/* A stroke from the pad's left edge must not swipe the screen away. */}
      <Stack.Screen
        name="Signature"
        component={SignatureScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="PrintPreview" component={PrintPreviewScreen} />
    </Stack.Navigator>
  );
}
