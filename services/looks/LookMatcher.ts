import { CleanupList } from '@/services/events/CleanupList';
import { canUseLooks, getSelectedLook, type LookContext } from '@/services/looks/LookContext';
import type { LookFlowState } from '@/services/looks/lookFlowStore';
import { compareLight, type LightChange } from '@/services/looks/sceneLight';
import type { SceneReader } from '@/services/looks/SceneReader';
import { isTakeUnderway } from '@/services/session/cameraStore';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';

/** One second of readings. A passing hand, or sensor values that trail the picture, then change no words. */
const STABLE_READING_COUNT = 5;

/** Match: compares the live scene with the selected look's. It ends when a take begins. */
export class LookMatcher {
  private readonly measurement = new CleanupList();

  constructor(
    private readonly context: LookContext,
    private readonly writer: StoreWriter<LookFlowState, 'isMatching' | 'lightChange'>,
    private readonly sceneReader: SceneReader,
  ) {
    const { camera, connection, looks, tier } = context.stores;
    const stopMatching = (): void => this.setMatching(false);
    context.cleanup.add(
      watchSelection(
        looks,
        () => getSelectedLook(context),
        (look) => (look === null ? stopMatching() : this.restartMeasurement()),
      ),
      watchSelection(camera, isTakeUnderway, (isUnderway) => {
        if (isUnderway) stopMatching();
      }),
      watchSelection(connection, () => canUseLooks(context), stopMatching),
      watchSelection(tier, (state) => state.proActive, stopMatching),
      () => this.measurement.runAll(),
    );
  }

  setMatching(isMatching: boolean): void {
    this.writer.setState({ isMatching: isMatching && canUseLooks(this.context) });
    this.restartMeasurement();
  }

  private restartMeasurement(): void {
    const { lookFlow } = this.context.stores;
    this.measurement.runAll();
    this.writer.setState({ lightChange: null });
    const reference = getSelectedLook(this.context)?.reference;
    if (!lookFlow.getState().isMatching || !reference) return;

    let recentChanges: LightChange[] = [];
    this.measurement.add(
      this.sceneReader.watchLight((light) => {
        const lightChange = compareLight(reference.light, light);
        recentChanges = [...recentChanges, lightChange].slice(-STABLE_READING_COUNT);
        if (recentChanges.every((change) => change === lightChange)) this.writer.setState({ lightChange });
      }),
    );
  }
}
