import { screen } from '@testing-library/react-native';

import {
  getButtonLabels,
  getHeadline,
  getUniforms,
  layOutView,
  renderMonitor,
  renderMonitorWithLook,
} from '@/test/renderMonitor';

function openScript({ runtime: { scriptLibrary, prompterController } }) {
  scriptLibrary.createScript({ title: 'Light', body: 'Find a window [point] and turn. Then wait.' });
  prompterController.openPrompter();
}

async function renderMonitorUnderGlass() {
  const rendered = await renderMonitor();
  await rendered.runAction(() => {
    openScript(rendered.monitor);
    rendered.monitor.runtime.prompterController.setBeamSplitter(true);
  });
  return rendered;
}

describe('Match with a paused script', () => {
  async function renderMatchingMonitor() {
    const rendered = await renderMonitorWithLook();
    const { monitor, runAction } = rendered;
    await runAction(() => {
      openScript(monitor);
      monitor.controller.setMatching(true);
    });
    return rendered;
  }

  test('hides the script', async () => {
    await renderMatchingMonitor();

    expect(screen.queryByLabelText('Play script')).toBeNull();
  });

  test('shows the script again when it ends', async () => {
    const { pressLabel } = await renderMatchingMonitor();

    await pressLabel('End Match');

    expect(screen.getByLabelText('Play script')).toBeOnTheScreen();
  });

  test('ends on a tap on Teleprompter', async () => {
    const { pressLabel } = await renderMatchingMonitor();

    await pressLabel('Teleprompter');

    expect(screen.queryByLabelText('End Match')).toBeNull();
  });
});

describe('with a script open', () => {
  async function renderMonitorWithScript(stageWidth, stageHeight) {
    const rendered = await renderMonitor();
    layOutView(screen.getByTestId('monitor-stage'), stageWidth, stageHeight);
    await rendered.runAction(() => openScript(rendered.monitor));
    return rendered;
  }

  test('a tall screen keeps the view tools', async () => {
    await renderMonitorWithScript(390, 680);

    expect(getButtonLabels()).toEqual(expect.arrayContaining(['Grid', 'Flip picture', 'Clean view']));
  });

  test('a short screen reaches clean view through the teleprompter options', async () => {
    const { pressLabel } = await renderMonitorWithScript(320, 460);
    await pressLabel('Teleprompter options');

    await pressLabel('Clean view');

    expect(getButtonLabels()).toContain('Show controls');
  });
});

describe('between takes in the glass', () => {
  test('mirrors the next sentence and the battery together', async () => {
    await renderMonitorUnderGlass();

    const stage = screen.getByTestId('monitor-stage');
    expect(stage).toHaveStyle({ transform: [{ scaleX: -1 }, { scaleY: 1 }] });
    expect(stage).toHaveTextContent(/82%.*Next · 140 wpmFind a window and turn\./);
  });

  test('mirrors the card of an ended session', async () => {
    const { camera, runAction } = await renderMonitorUnderGlass();

    await runAction(() => camera.controller.disconnect(), 1000);

    const stage = screen.getByTestId('monitor-stage');
    expect(stage).toHaveStyle({ transform: [{ scaleX: -1 }, { scaleY: 1 }] });
    expect(stage).toHaveTextContent(/Start again/);
  });

  test('shows nothing beside the card of an ended session', async () => {
    const { camera, runAction } = await renderMonitorUnderGlass();

    await runAction(() => camera.controller.disconnect(), 1000);

    expect(screen.getByTestId('monitor-stage')).not.toHaveTextContent(/82%|Find a window/);
  });

  test('leaves an ended session with Close', async () => {
    const { camera, monitor, pressLabel, runAction } = await renderMonitorUnderGlass();
    await runAction(() => camera.controller.disconnect(), 1000);

    await pressLabel('Close');

    expect(monitor.getSession().role).toBeNull();
  });

  test('mirrors the picture in the shader', async () => {
    await renderMonitorUnderGlass();

    expect(getUniforms().viewToFrame).toEqual([-1, -0, 0, 1]);
  });

  test('Show controls reaches the script settings', async () => {
    const { pressLabel } = await renderMonitorUnderGlass();

    await pressLabel('Show controls');

    expect(screen.getByLabelText('Teleprompter options')).toBeOnTheScreen();
  });
});

test('a lost link has its headline in the glass while reading', async () => {
  const { pressLabel, setWifiEnabled } = await renderMonitorUnderGlass();
  await pressLabel('Record');

  await setWifiEnabled(false, 4000);

  expect(screen.getByTestId('beam-splitter-content')).toContainElement(getHeadline('Still recording?'));
});
