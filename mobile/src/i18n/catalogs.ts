import admin from './catalogs/admin.json';
import alertDesk from './catalogs/alert-desk.json';
import alerts from './catalogs/alerts.json';
import assignment from './catalogs/assignment.json';
import audit from './catalogs/audit.json';
import calls from './catalogs/calls.json';
import common from './catalogs/common.json';
import delivery from './catalogs/delivery.json';
import dispatch from './catalogs/dispatch.json';
import duty from './catalogs/duty.json';
import errors from './catalogs/errors.json';
import fleet from './catalogs/fleet.json';
import history from './catalogs/history.json';
import home from './catalogs/home.json';
import hotlines from './catalogs/hotlines.json';
import incident from './catalogs/incident.json';
import links from './catalogs/links.json';
import location from './catalogs/location.json';
import media from './catalogs/media.json';
import notifications from './catalogs/notifications.json';
import practice from './catalogs/practice.json';
import permissions from './catalogs/permissions.json';
import privacy from './catalogs/privacy.json';
import profile from './catalogs/profile.json';
import publicMap from './catalogs/public-map.json';
import queue from './catalogs/queue.json';
import report from './catalogs/report.json';
import roadClosures from './catalogs/road-closures.json';
import settings from './catalogs/settings.json';
import sharing from './catalogs/sharing.json';
import signIn from './catalogs/sign-in.json';
import sos from './catalogs/sos.json';
import statistics from './catalogs/statistics.json';
import timeline from './catalogs/timeline.json';
import tracking from './catalogs/tracking.json';
import units from './catalogs/units.json';
import verification from './catalogs/verification.json';

/** Each catalog holds one feature's texts in every language. */
export const CATALOGS = {
  admin,
  alertDesk,
  alerts,
  assignment,
  audit,
  calls,
  common,
  delivery,
  dispatch,
  duty,
  errors,
  fleet,
  history,
  home,
  hotlines,
  incident,
  links,
  location,
  media,
  notifications,
  practice,
  permissions,
  privacy,
  profile,
  publicMap,
  queue,
  report,
  roadClosures,
  settings,
  sharing,
  signIn,
  sos,
  statistics,
  timeline,
  tracking,
  units,
  verification,
};
