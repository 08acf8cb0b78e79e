import { useState } from 'react';
import { Button, Text, Wrap } from '@/components/ui';
import { i18n } from '@/i18n';

const FOLDED_CHARS = 400;
const FOLDED_LINES = 6;

/** Somebody's own words. Long ones are folded until they are asked for. */
export function FoldedText({ text, struck }: { text: string; struck?: boolean }) {
  const [unfolded, setUnfolded] = useState(false);
  const isLong = text.length > FOLDED_CHARS;
  return (
    <>
      <Text
        selectable
        struck={struck}
        color={struck ? 'muted' : 'text'}
        numberOfLines={isLong && !unfolded ? FOLDED_LINES : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <Wrap>
          <Button
            compact
            variant="text"
            label={i18n.t(unfolded ? 'job:history.readLess' : 'job:history.readAll')}
            onPress={() => setUnfolded(!unfolded)}
          />
        </Wrap>
      )}
    </>
  );
}
