import { View } from 'react-native';
import { createStyles } from '@/theme';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = createStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
