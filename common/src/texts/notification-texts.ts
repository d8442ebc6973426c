import type { InboxNotification, NotificationKind } from '../api/notifications';
import type { Language } from '../domain/language';
import type { LocalizedText } from './localized-text';
import { PROGRESS_TEXTS } from './progress-texts';

/** They show on a locked screen and pass through push providers, so they hold no personal data. */
const NOTIFICATION_TEXTS: Record<NotificationKind, { title: LocalizedText; body: LocalizedText }> =
  {
    incident_status: {
      title: {
        en: 'Update on your request',
        fil: 'Update sa kahilingan mo',
        ceb: 'Update sa imong hangyo',
      },
      body: {
        en: 'Open your request for details.',
        fil: 'Buksan ang kahilingan para sa detalye.',
        ceb: 'Ablihi ang hangyo para sa detalye.',
      },
    },
    dispatcher_message: {
      title: {
        en: 'Message from dispatch',
        fil: 'Mensahe mula sa dispatch',
        ceb: 'Mensahe gikan sa dispatch',
      },
      body: {
        en: 'Open the request to read it.',
        fil: 'Buksan ang kahilingan para mabasa ito.',
        ceb: 'Ablihi ang hangyo aron mabasa kini.',
      },
    },
    alert: {
      title: {
        en: 'New alert for your barangay',
        fil: 'Bagong alerto para sa barangay mo',
        ceb: 'Bag-ong alerto para sa imong barangay',
      },
      body: {
        en: 'Open it to see what to do.',
        fil: 'Buksan ito para malaman ang gagawin.',
        ceb: 'Ablihi kini aron mahibaloan ang buhaton.',
      },
    },
    assignment_created: {
      title: { en: 'New assignment', fil: 'Bagong assignment', ceb: 'Bag-ong assignment' },
      body: {
        en: 'Your unit is needed now.',
        fil: 'Kailangan ngayon ang unit mo.',
        ceb: 'Gikinahanglan karon ang imong unit.',
      },
    },
    assignment_ended: {
      title: {
        en: 'Assignment ended',
        fil: 'Tapos na ang assignment',
        ceb: 'Human na ang assignment',
      },
      body: {
        en: 'Your unit is no longer needed there.',
        fil: 'Hindi na kailangan doon ang unit mo.',
        ceb: 'Dili na kinahanglan didto ang imong unit.',
      },
    },
    pin_moved: {
      title: {
        en: 'The location has changed',
        fil: 'Nagbago ang lokasyon',
        ceb: 'Nausab ang lokasyon',
      },
      body: {
        en: 'Check the new pin on the map.',
        fil: 'Tingnan ang bagong pin sa mapa.',
        ceb: 'Tan-awa ang bag-ong pin sa mapa.',
      },
    },
    position_stale: {
      title: {
        en: 'Dispatch cannot see your position',
        fil: 'Hindi makita ng dispatch ang posisyon mo',
        ceb: 'Dili makita sa dispatch ang imong posisyon',
      },
      body: {
        en: 'Open the app to share it again.',
        fil: 'Buksan ang app para maibahagi ulit ito.',
        ceb: 'Ablihi ang app aron mapaambit kini pag-usab.',
      },
    },
    incident_unacknowledged: {
      title: {
        en: 'A request is waiting',
        fil: 'May kahilingang naghihintay',
        ceb: 'Naay hangyo nga naghulat',
      },
      body: {
        en: 'No dispatcher has answered it yet.',
        fil: 'Wala pang dispatcher na tumutugon dito.',
        ceb: 'Wala pay dispatcher nga nitubag niini.',
      },
    },
    verification_approved: {
      title: {
        en: 'Your account is verified',
        fil: 'Beripikado na ang account mo',
        ceb: 'Beripikado na ang imong account',
      },
      body: {
        en: 'You can now send an SOS.',
        fil: 'Makakapagpadala ka na ng SOS.',
        ceb: 'Makapadala na ka og SOS.',
      },
    },
    verification_rejected: {
      title: {
        en: 'We could not verify your account',
        fil: 'Hindi namin maberipika ang account mo',
        ceb: 'Dili namo maberipika ang imong account',
      },
      body: {
        en: 'See the reason and try again.',
        fil: 'Tingnan ang dahilan at subukan ulit.',
        ceb: 'Tan-awa ang rason ug sulayi pag-usab.',
      },
    },
    verification_suspended: {
      title: {
        en: 'Your account needs a review',
        fil: 'Kailangang suriin ang account mo',
        ceb: 'Kinahanglan susihon ang imong account',
      },
      body: {
        en: 'SOS is off for now. In an emergency, call the hotline.',
        fil: 'Naka-off muna ang SOS. Sa emergency, tumawag sa hotline.',
        ceb: 'Naka-off una ang SOS. Kung emergency, tawag sa hotline.',
      },
    },
  };

export interface NotificationText {
  title: string;
  body: string;
}

/** The wording of the inbox, toasts, local notifications and pushes. */
export function getNotificationText(
  { kind, status }: Pick<InboxNotification, 'kind' | 'status'>,
  language: Language,
): NotificationText {
  const { title, body } = NOTIFICATION_TEXTS[kind];
  return { title: (status ? PROGRESS_TEXTS[status] : title)[language], body: body[language] };
}
