import { runCleanups } from '../cleanups';
import { closeOpenPhones } from '../e2e/openPhone';

afterEach(closeOpenPhones);
afterAll(runCleanups);
