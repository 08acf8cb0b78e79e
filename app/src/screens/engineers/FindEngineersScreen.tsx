import { placeOf, rankPositions } from '@field-service/domain';
import type { JobListing } from '@field-service/sync';
import type { DrawerScreenProps } from '@react-navigation/drawer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { JobMatches } from '@/components/positions/JobMatches';
import { StaffMap } from '@/components/positions/StaffMap';
import { StaffPanel } from '@/components/positions/StaffPanel';
import { Header, Screen, SearchField } from '@/components/ui';
import { useJob } from '@/hooks/useJob';
import { usePositions } from '@/hooks/usePositions';
import type { MenuParams } from '@/navigation/routes';
import { createStyles, useTheme } from '@/theme';

export function FindEngineersScreen({
  route,
  navigation,
}: DrawerScreenProps<MenuParams, 'FindEngineers'>) {
  const { t } = useTranslation('engineers');
  const { size, space } = useTheme();
  const styles = useStyles();
  const { cached, outOfReach, refresh } = usePositions();
  const [typed, setTyped] = useState('');
  const target = useJob(route.params?.jobId ?? '') ?? null;
  const [panelHeight, setPanelHeight] = useState(0);
  const searching = typed.trim() !== '';
  const place = target?.customer && placeOf(target.customer);
  const ranked = cached ? rankPositions(cached, place ?? null) : [];

  function pick(listing: JobListing) {
    Keyboard.dismiss();
    navigation.setParams({ jobId: listing.job.id });
    setTyped('');
  }

  const action = { icon: 'refresh', label: t('refresh'), onPress: refresh } as const;
  return (
    <Screen layout="wide" header={<Header leading="menu" title={t('title')} action={action} />}>
      <View style={StyleSheet.absoluteFill}>
        <StaffMap
          positions={ranked}
          target={target && place ? { ...place, number: target.job.number } : null}
          covered={{ top: size.touch + 2 * space.md, bottom: panelHeight }}
        />
      </View>
      <View style={styles.over}>
        <View style={styles.search}>
          <SearchField label={t('search')} value={typed} onChangeText={setTyped} />
        </View>
        <View
          onLayout={({ nativeEvent }) => searching || setPanelHeight(nativeEvent.layout.height)}
          style={[styles.panel, searching ? styles.tall : styles.low]}
        >
          {searching ? (
            <JobMatches typed={typed.trim()} onPick={pick} />
          ) : (
            <StaffPanel
              cached={cached}
              ranked={ranked}
              outOfReach={outOfReach}
              target={target}
              onShowEveryone={() => navigation.setParams({ jobId: undefined })}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radius, shadow, size, space }) => ({
  over: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: size.column,
    pointerEvents: 'box-none',
  },
  search: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  panel: {
    paddingTop: space.sm,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  low: { maxHeight: '45%' },
  tall: { flex: 1 },
}));
