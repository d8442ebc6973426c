import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import type { WorkbenchConfig } from '@dispatch/dev/fakes/preview-phone';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { ofetch } from 'ofetch';
import { type ReactNode, useEffect, useState } from 'react';
import { PhonePanel } from './phone-panel';

const SMS_POLLING_INTERVAL_MS = 1000;

function LatestSms({ workbenchApiUrl }: { workbenchApiUrl: string }): ReactNode {
  const [messages, setMessages] = useState<{ phone: string; text: string }[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () => ofetch(`${workbenchApiUrl}/sms`).then(setMessages, () => clearInterval(timer)),
      SMS_POLLING_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [workbenchApiUrl]);
  const sms = messages.at(-1);
  return (
    <output>
      {sms ? `SMS to ${formatPhoneNumber(sms.phone)}: ${sms.text}` : 'The latest SMS appears here.'}
    </output>
  );
}

export async function startWorkbench(workbenchApiUrl: string): Promise<void> {
  const { phones, locations } = await ofetch<WorkbenchConfig>(`${workbenchApiUrl}/config`);

  function Workbench(): ReactNode {
    useFonts({ Inter_400Regular, Inter_600SemiBold });
    return (
      <div className="workbench">
        <link rel="stylesheet" href="/workbench.css" precedence="default" />
        <header>
          <h1>
            Emergency Dispatch <small>Browser preview with sample data and simulated crews</small>
          </h1>
          <LatestSms workbenchApiUrl={workbenchApiUrl} />
        </header>
        <main>
          {phones.map((phone) => (
            <PhonePanel key={phone.name} config={phone} locations={locations} />
          ))}
        </main>
      </div>
    );
  }
  registerRootComponent(Workbench);
}
