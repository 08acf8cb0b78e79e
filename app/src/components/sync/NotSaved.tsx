import { Banner, Text } from '@/components/ui';
import type { SaveFailure } from '@/utils/describeFailure';

/** Shows the `failure` of `useSave`. Put it in the form's footer, where it cannot scroll away. */
export function NotSaved({ failure }: { failure: SaveFailure | null }) {
  if (!failure) return null;
  return (
    <Banner tone="error" title={failure.title} message={failure.message}>
      {failure.items.map((item, index) => (
        <Text key={index} variant="caption" weight="semibold" tone="error">
          {item}
        </Text>
      ))}
    </Banner>
  );
}
