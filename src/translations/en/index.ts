import { account } from './account';
import { coins } from './coins';
import { common } from './common';
import { dates } from './dates';
import { dishes } from './dishes';
import { errors } from './errors';
import { exportFiles } from './exportFiles';
import { images } from './images';
import { legal } from './legal';
import { pins } from './pins';
import { plaza } from './plaza';
import { remakeForm } from './remakeForm';
import { remakes } from './remakes';
import { settings } from './settings';
import { signIn } from './signIn';
import { sync } from './sync';
import { twinFrame } from './twinFrame';

export const en = {
  account,
  coins,
  common,
  dates,
  dishes,
  errors,
  exportFiles,
  images,
  legal,
  pins,
  plaza,
  remakeForm,
  remakes,
  settings,
  signIn,
  sync,
  twinFrame,
};
