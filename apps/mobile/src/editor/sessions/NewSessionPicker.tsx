import { type ReactElement, useState } from "react";
import { create } from "zustand";
import { addCalendarDays, getParisDate } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import {
  buildSession,
  buildShowSession,
  type FormSession,
  getSessionParts,
  type SessionParts,
} from "./formSessions";
import { SessionPartPicker } from "./SessionPartPicker";

/** A calendar is entered in order, so the next event's pickers start at the previous one's time. */
const useLastAddedSession = create<{ session?: FormSession }>(() => ({}));

function suggestParts(previousSession: FormSession | undefined): SessionParts {
  if (previousSession) {
    const parts = getSessionParts(previousSession);
    return { ...parts, date: addCalendarDays(parts.date, 1) };
  }
  const { session } = useLastAddedSession.getState();
  if (session) return getSessionParts(session);
  return { date: getParisDate(useNowMs.getState()), startTime: "10:00", endTime: "19:00" };
}

type Props = {
  /** The event's last session, if it has one. */
  previousSession: FormSession | undefined;
  isShow: boolean;
  onConfirm: (session: FormSession) => void;
  onCancel: () => void;
};

/** Asks for the date, the start time and, except for a show, the end time. */
export function NewSessionPicker({
  previousSession,
  isShow,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const [parts, setParts] = useState(() => suggestParts(previousSession));
  const [partName, setPartName] = useState<keyof SessionParts>("date");

  function confirmPart(value: string): void {
    const newParts = { ...parts, [partName]: value };
    if (partName === (isShow ? "startTime" : "endTime")) {
      const session = isShow ? buildShowSession(parts.date, value) : buildSession(newParts);
      useLastAddedSession.setState({ session });
      onConfirm(session);
    } else {
      setParts(newParts);
      setPartName(partName === "date" ? "startTime" : "endTime");
    }
  }

  return (
    <SessionPartPicker
      parts={parts}
      partName={partName}
      onConfirm={confirmPart}
      onCancel={onCancel}
    />
  );
}
