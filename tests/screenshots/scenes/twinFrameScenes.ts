import type { Driver } from '../createDriver';
import { defineScenes } from '../Scene';
import { defineReadFaultScenes, LONG_DISH, openTwinFrame, SAMPLE_DISH } from './sharedSteps';

async function openMode(driver: Driver, mode: string) {
  await openTwinFrame(driver);
  await driver.selectRadio(mode);
}

export const twinFrameScenes = defineScenes({
  sample: {
    'twinFrame-full': driver => openTwinFrame(driver),
    ...defineReadFaultScenes(
      'twinFrame',
      driver => driver.pressButtons(/^Try 4/),
      driver => driver.pressButtons(SAMPLE_DISH)
    ),
    'twinFrame-empty': driver => driver.pressButtons(SAMPLE_DISH, /^Try 1/),
    'twinFrame-wipe': driver => openMode(driver, 'Wipe'),
    'twinFrame-flip': driver => openMode(driver, 'Flip'),
    'twinFrame-reference': driver => openTwinFrame(driver, SAMPLE_DISH, /^Change reference/),
    async 'twinFrame-rating'(driver) {
      await openTwinFrame(driver, SAMPLE_DISH, /^Gloss: /);
      await driver.page.getByRole('radio', { name: 'Glossier' }).scrollIntoViewIfNeeded();
    },
    'twinFrame-exportMenu': driver => openTwinFrame(driver, SAMPLE_DISH, 'Export'),
    async 'twinFrame-denied'(driver) {
      await driver.setSwitches({ deniedPermissions: ['savePhotos'] });
      await openTwinFrame(driver, SAMPLE_DISH, 'Save');
    },
    'cropEditor-full': driver => openTwinFrame(driver, SAMPLE_DISH, 'Crop'),
    'alignmentEditor-full': driver => openTwinFrame(driver, SAMPLE_DISH, 'Line up'),
    'pinEditor-full': driver => openTwinFrame(driver, SAMPLE_DISH, 'Pins'),
    'pinEditor-form': driver => openTwinFrame(driver, SAMPLE_DISH, 'Pins', /^Edit Blistered/),
    async 'pinEditor-recording'(driver) {
      await openTwinFrame(driver, SAMPLE_DISH, 'Pins', 'Add pin', 'Record voice note');
      await driver.waitForText('Stop and keep');
    },
    async 'pinEditor-denied'(driver) {
      await driver.setSwitches({ deniedPermissions: ['microphone'] });
      await openTwinFrame(driver, SAMPLE_DISH, 'Pins', 'Add pin', 'Record voice note');
    },
  },
  longText: {
    'twinFrame-longText': driver => openTwinFrame(driver, LONG_DISH),
    async 'twinFrame-longNotes'(driver) {
      await openTwinFrame(driver, LONG_DISH);
      await driver.page
        .getByRole('heading', { name: 'What you changed' })
        .evaluate(heading => heading.scrollIntoView());
    },
    'pinEditor-longText': driver => openTwinFrame(driver, LONG_DISH, 'Pins'),
    'pinEditor-longForm': driver => openTwinFrame(driver, LONG_DISH, 'Pins', /^Edit Wonderfully/),
  },
});
