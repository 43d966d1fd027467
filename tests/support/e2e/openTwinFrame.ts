import { createTestPhone } from '../createTestPhone';
import { addDishWithRemakes } from '../logRecords';
import { getPane } from './logSteps';
import type { Phone } from './openPhone';

/** Logs a dish on a second phone of a new kitchen, signs `phone` in, and opens the latest remake. */
export async function openTwinFrame(phone: Phone, dishName: string, remakes?: object[]) {
  const { kitchen, email } = await createTestPhone({ server: phone.server });
  await addDishWithRemakes(kitchen, dishName, remakes);
  await kitchen.sync.runSync();

  await phone.signIn(email);
  await phone.page.getByRole('button', { name: dishName }).click();
  await phone.page.getByRole('button', { name: 'Open the latest try in Twin Frame' }).click();
  await getPane(phone.page, 'Remake').waitFor();
  return { kitchen };
}
