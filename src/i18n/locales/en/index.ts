import builder from './builder.json';
import common from './common.json';
import drive from './drive.json';
import errors from './errors.json';
import formList from './formList.json';
import inspector from './inspector.json';
import liveCount from './liveCount.json';
import preview from './preview.json';
import responses from './responses.json';
import settings from './settings.json';
import share from './share.json';
import signIn from './signIn.json';
import sync from './sync.json';
import templates from './templates.json';

export const ENGLISH_STRINGS = {
  builder,
  common,
  drive,
  errors,
  formList,
  inspector,
  liveCount,
  preview,
  responses,
  settings,
  share,
  signIn,
  sync,
  templates,
};
