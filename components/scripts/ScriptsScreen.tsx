import { useRouter } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { RoughCutSheet } from '@/components/roughCut/RoughCutSheet';
import { ImportButtons } from '@/components/scripts/ImportButtons';
import { ImportRefusalDialog } from '@/components/scripts/ImportRefusalDialog';
import { RenameScriptDialog } from '@/components/scripts/RenameScriptDialog';
import { ScriptList } from '@/components/scripts/ScriptList';
import { ScriptMenu } from '@/components/scripts/ScriptMenu';
import { ScriptSearchBar } from '@/components/scripts/ScriptSearchBar';
import { ScriptsHeader } from '@/components/scripts/ScriptsHeader';
import { StorageBanner } from '@/components/scripts/StorageBanner';
import { getImportNotice, ScriptSnackbar, type ScriptNotice } from '@/components/scripts/ScriptSnackbar';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { PinnedBarTheme } from '@/components/ui/PinnedBarTheme';
import { Screen } from '@/components/ui/Screen';
import { Snackbar } from '@/components/ui/Snackbar';
import { Spinner } from '@/components/ui/Spinner';
import { useScriptImport } from '@/hooks/scripts/useScriptImport';
import { useShareDocument } from '@/hooks/scripts/useShareDocument';
import { useRuntime } from '@/hooks/useRuntime';
import { useScriptsStore } from '@/hooks/useStores';
import type { Script } from '@/services/scripts/Script';
import { createBackupDocument } from '@/services/scripts/scriptBackup';
import type { ScriptDeletion } from '@/services/scripts/ScriptLibrary';
import { ScriptSearch } from '@/services/scripts/ScriptSearch';
import { createScriptDocument } from '@/services/scripts/scriptTransfer';
import { spacing } from '@/styles/designTokens';

export function ScriptsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { scriptLibrary, backupSections, platform } = useRuntime();
  const scripts = useScriptsStore((state) => state.scripts);

  // Null while the search bar is closed.
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query ?? '');
  const [search] = useState(() => new ScriptSearch());
  const matches = useMemo(() => search.filterScripts(scripts, deferredQuery), [search, scripts, deferredQuery]);
  // False for search results, and for the empty state, which has its own New, Import and Paste.
  const showsLibrary = query === null && scripts.length > 0;

  const [menuScript, setMenuScript] = useState<Script | null>(null);
  const [scriptToRename, setScriptToRename] = useState<Script | null>(null);
  const [roughCutScript, setRoughCutScript] = useState<Script | null>(null);
  // One Undo covers every deletion since the snackbar appeared, so a second deletion cannot make the first final.
  const [deletions, setDeletions] = useState<ScriptDeletion[]>([]);
  const [notice, setNotice] = useState<ScriptNotice | null>(null);
  const [overlayHeight, setOverlayHeight] = useState(0);

  const shareDocument = useShareDocument(() => setNotice({ kind: 'shareFailed' }));
  const scriptImport = useScriptImport((result) => {
    const { scriptIds, refusals } = result;
    if (scriptIds.length === 1 && refusals.length === 0) router.navigate(`/script/${scriptIds[0]}`);
    setNotice(getImportNotice(result));
  });
  const { isImporting, failure, pickFiles, pasteText, dismissFailure } = scriptImport;

  const newAction: Action = { icon: 'add', label: t('scripts.new'), onPress: () => router.navigate('/script/new') };
  const openScript = useCallback(
    (script: Script) => {
      Keyboard.dismiss();
      router.navigate(`/script/${script.id}`);
    },
    [router],
  );
  const openMenu = useCallback((script: Script) => {
    Keyboard.dismiss();
    setMenuScript(script);
  }, []);

  function undoDeletions(): void {
    scriptLibrary.undoDeletions(deletions);
    setDeletions([]);
  }

  const header =
    query === null ? (
      <ScriptsHeader
        hasScripts={scripts.length > 0}
        onSearch={() => setQuery('')}
        onBackUp={() => shareDocument(createBackupDocument(scripts, platform.clock.getDate(), backupSections))}
        onRestore={() => pickFiles('backup')}
      />
    ) : (
      <ScriptSearchBar query={query} onChangeQuery={setQuery} onClose={() => setQuery(null)} />
    );

  const emptyState =
    scripts.length === 0 ? (
      <EmptyState
        icon="description"
        title={t('scripts.empty.title')}
        message={t('scripts.empty.message')}
        primaryAction={newAction}
        secondaryAction={{ icon: 'file-open', label: t('scripts.import'), onPress: () => pickFiles('script') }}
        tertiaryAction={{ icon: 'content-paste', label: t('scripts.paste'), onPress: pasteText }}
        actionLayout="row"
      />
    ) : (
      <EmptyState
        icon="search-off"
        title={t('scripts.search.noMatchTitle')}
        message={t('scripts.search.noMatchMessage', { query: deferredQuery.trim() })}
        isCompact
        style={styles.aboveKeyboard}
      />
    );

  return (
    <Screen header={header} edges={['top']}>
      <PinnedBarTheme>
        <StorageBanner />
        {showsLibrary && (
          <View style={styles.importButtons}>
            <ImportButtons scriptImport={scriptImport} />
          </View>
        )}
      </PinnedBarTheme>
      {matches.length === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>{emptyState}</ScrollView>
      ) : (
        <ScriptList
          scripts={matches}
          isReorderable={showsLibrary}
          bottomInset={overlayHeight}
          onOpen={openScript}
          onOpenMenu={openMenu}
        />
      )}

      <View style={styles.overlay} onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}>
        {showsLibrary && <FloatingButton {...newAction} />}
        {isImporting && !showsLibrary && (
          <Snackbar leading={<Spinner size="small" />} message={t('scripts.importing')} />
        )}
        {notice && <ScriptSnackbar notice={notice} onTimeout={() => setNotice(null)} />}
        {deletions.length > 0 && (
          <Snackbar
            message={t('scripts.deleted', { count: deletions.length })}
            action={{ label: t('scripts.undo'), onPress: undoDeletions }}
            onTimeout={() => setDeletions([])}
          />
        )}
      </View>

      {menuScript && (
        <ScriptMenu
          script={menuScript}
          isReorderable={showsLibrary}
          onOpenRoughCut={() => setRoughCutScript(menuScript)}
          onRename={() => setScriptToRename(menuScript)}
          onDuplicated={() => setNotice({ kind: 'duplicated' })}
          onShare={() => shareDocument(createScriptDocument(menuScript))}
          onDelete={() => setDeletions([...deletions, scriptLibrary.deleteScript(menuScript.id)])}
          onClose={() => setMenuScript(null)}
        />
      )}
      {roughCutScript && <RoughCutSheet script={roughCutScript} onClose={() => setRoughCutScript(null)} />}
      {scriptToRename && <RenameScriptDialog script={scriptToRename} onClose={() => setScriptToRename(null)} />}
      {failure && <ImportRefusalDialog failure={failure} onClose={dismissFailure} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  importButtons: { paddingHorizontal: spacing.lg },
  emptyContent: { flexGrow: 1, padding: spacing.lg, paddingBottom: 2 * spacing.xxl },
  aboveKeyboard: { flexGrow: 0, paddingTop: spacing.xl },
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
});
