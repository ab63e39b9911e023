import * as backup from './backup';
import * as common from './common';
import * as gradings from './gradings';
import * as home from './home';
import * as jigeiko from './jigeiko';
import * as log from './log';
import * as longTermThemes from './longTermThemes';
import * as matches from './matches';
import * as practices from './practices';
import * as privacy from './privacy';
import * as registry from './registry';
import * as review from './review';
import * as settings from './settings';
import * as stats from './stats';
import * as suburi from './suburi';
import * as sync from './sync';
import * as themeHistory from './themeHistory';
import * as workouts from './workouts';

export const en = {
  ...backup,
  ...common,
  ...gradings,
  ...home,
  ...jigeiko,
  ...log,
  ...longTermThemes,
  ...matches,
  ...practices,
  ...privacy,
  ...registry,
  ...review,
  ...settings,
  ...stats,
  ...suburi,
  ...sync,
  ...themeHistory,
  ...workouts,
};

export type Translation = typeof en;
