import { type BackgroundUpdates, createBackgroundUpdates } from './background-updates';
import { type CitizenSharing, createCitizenSharing } from './citizen-sharing';
import { createCrewSharing, type CrewSharing } from './crew-sharing';
import { correctFixTime } from './fix-time';
import type { Fix } from './location-provider';
import type { LocationDependencies } from './sharing-dependencies';

/** Shares a crew's or a citizen's position. It needs no mounted screen and no timer. */
export interface LocationReporter {
  backgroundUpdates: BackgroundUpdates;
  crew: CrewSharing;
  citizen: CitizenSharing;
  /** The body of the background task. */
  handleFixes(fixes: Fix[]): Promise<void>;
}

export function createLocationReporter(dependencies: LocationDependencies): LocationReporter {
  const { clock, positionWatcher, runDueWork, session } = dependencies;
  const backgroundUpdates = createBackgroundUpdates(dependencies);
  const crew = createCrewSharing({ ...dependencies, backgroundUpdates });
  const citizen = createCitizenSharing({ ...dependencies, backgroundUpdates });

  return {
    backgroundUpdates,
    crew,
    citizen,
    async handleFixes(rawFixes) {
      // Stored before the first await, because Android ends a task after 15 s.
      const fixes = rawFixes.map((fix) => correctFixTime(fix, Date.now(), clock.getTimeMs()));
      crew.addFixes(fixes);
      citizen.addFixes(fixes);
      if (session.store.getState()?.user.role === 'citizen') fixes.forEach(positionWatcher.addFix);
      await runDueWork();
      await Promise.all([crew.flush(), citizen.flush()]);
      await backgroundUpdates.stopUnlessRequired();
    },
  };
}
