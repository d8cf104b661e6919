import { useValue } from "@legendapp/state/react";
import { Screen } from "@neerbhoomi/ui";
import type { Call } from "../../services/call/call";
import { findEmergencyKind } from "../../services/emergency/firstAid";
import { CallControls } from "./CallControls";
import { CallHeader } from "./CallHeader";
import { CallNotices } from "./CallNotices";
import { CallStatus } from "./CallStatus";
import { Captions } from "./Captions";
import { Composer } from "./Composer";
import { Suggestions } from "./Suggestions";

export function LiveCall({ call, title }: { call: Call; title: string }) {
  const isVoiceCall = useValue(() => call.state$.textChatReason.get() === null);
  const isEmergency = useValue(
    () => findEmergencyKind(call.state$.captions.get().at(-1)?.cards ?? []) !== null,
  );
  return (
    <Screen
      isScrollable={false}
      header={<CallHeader call={call} title={title} />}
      footer={isVoiceCall ? <CallControls call={call} /> : <Composer call={call} />}
    >
      {isVoiceCall && !isEmergency && <CallStatus call={call} />}
      <CallNotices call={call} />
      <Captions call={call} />
      <Suggestions call={call} isVoiceCall={isVoiceCall} />
    </Screen>
  );
}
