import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScriptHeading } from '@/components/takes/ScriptHeading';
import { TakeRow } from '@/components/takes/TakeRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ModalTitle } from '@/components/ui/ModalTitle';
import { useRuntime } from '@/hooks/useRuntime';
import { useTakesStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

const PAGE_SIZE = 20;

/** The content of the takes sheet, newest first. Numbers start again in each script, so a heading names it. */
export function TakeList({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const takes = useTakesStore((log) => log.takes);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [showsDetails, setShowsDetails] = useState(false);

  if (takes.length === 0) {
    const action = { label: t('takes.backToLive'), onPress: onDone };
    return (
      <EmptyState
        icon="movie"
        title={t('takes.empty.title')}
        message={t('takes.empty.message')}
        primaryAction={action}
        isCompact
      />
    );
  }

  function replayTake(takeId: string): void {
    monitorController.openReplay(takeId);
    onDone();
  }

  function returnToLive(): void {
    monitorController.closeReplay();
    onDone();
  }

  const shownTakes = takes.slice(-rowCount).reverse();
  const [{ cameraName }] = shownTakes;
  const areAllOnOneCamera = shownTakes.every((take) => take.cameraName === cameraName && take.status === 'saved');
  const scriptIds = shownTakes.map(({ position }) => position?.scriptId ?? null);
  const hasScriptedTake = scriptIds.some((scriptId) => scriptId !== null);
  return (
    <>
      <View style={styles.header}>
        <ModalTitle variant="title">{t('takes.title')}</ModalTitle>
        <View style={styles.location}>
          {areAllOnOneCamera && (
            <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
              {t('takes.savedOn', { name: cameraName })}
            </AppText>
          )}
        </View>
        <IconButton
          icon="info-outline"
          label={t('takes.details')}
          diameter={36}
          isSelected={showsDetails}
          onPress={() => setShowsDetails(!showsDetails)}
          style={styles.detailsButton}
        />
      </View>
      {shownTakes.map((take, index) => (
        <Fragment key={take.id}>
          {hasScriptedTake && scriptIds[index] !== scriptIds[index - 1] && (
            <ScriptHeading scriptId={scriptIds[index]} onStartFilming={returnToLive} />
          )}
          <TakeRow take={take} showsDetails={showsDetails} onReplay={() => replayTake(take.id)} />
        </Fragment>
      ))}
      {takes.length > rowCount && (
        <Button variant="text" label={t('takes.showEarlier')} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  location: { flex: 1, alignItems: 'flex-end', paddingStart: spacing.md },
  detailsButton: { marginEnd: -spacing.xs },
});
