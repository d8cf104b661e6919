import { LiveCall } from "@neerbhoomi/app/src/components/call/LiveCall";
import { i18n } from "@neerbhoomi/app/src/i18n";
import type { Call } from "@neerbhoomi/app/src/services/call/call";
import { addCaption } from "@neerbhoomi/app/src/services/call/captions";
import { createCallState, type Caption } from "@neerbhoomi/app/src/services/call/callState";
import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { I18nextProvider } from "react-i18next";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

/** Every part of the screen shows a text, so the texts that render name the parts that do. */
const mockRenderedTexts: unknown[] = [];

jest.mock("@neerbhoomi/ui/src/components/Text", () => {
  const { Text } = jest.requireActual("@neerbhoomi/ui/src/components/Text");
  return {
    Text(props: { children: unknown }) {
      const [text] = [props.children].flat();
      if (text) mockRenderedTexts.push(text);
      return Text(props);
    },
  };
});

const reanimated = jest.requireMock("react-native-reanimated");

function buildCaption(role: Caption["role"], text: string): Caption {
  const flags = { isAnswered: true, isInterrupted: false, isFinal: true };
  return {
    id: text,
    role,
    text,
    language: "en",
    intent: null,
    cards: [],
    suggestions: [],
    ...flags,
  };
}

async function renderCall() {
  const state$ = createCallState("en");
  const captions = [buildCaption("user", "Water?"), buildCaption("assistant", "Yes. Today.")];
  state$.assign({ phase: "active", captions, startedAt: Date.now() });
  const onCommit = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Profiler id="call" onRender={onCommit}>
          <LiveCall call={{ state$ } as Call} title="Canal plot" />
        </Profiler>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  await act(async () => {});
  onCommit.mockClear();
  return { state$, onCommit };
}

function listTextsRenderedBy(update: () => void): unknown[] {
  mockRenderedTexts.length = 0;
  act(() => void update());
  return [...mockRenderedTexts];
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(reanimated, "useReducedMotion").mockReturnValue(false);
});

test("the audio level animates the bars without rendering anything", async () => {
  const withTiming = jest.spyOn(reanimated, "withTiming");
  const { state$, onCommit } = await renderCall();

  [0.2, 0.9, 0.4].forEach((level) => act(() => void state$.level.set(level)));

  expect(withTiming.mock.calls.map(([level]) => level)).toEqual([0.2, 0.9, 0.4]);
  expect(onCommit).not.toHaveBeenCalled();
});

test("a new caption renders only itself", async () => {
  const { state$ } = await renderCall();

  const texts = listTextsRenderedBy(() =>
    state$.captions.set((captions) => addCaption(captions, buildCaption("user", "Why?"))),
  );

  expect(texts).toEqual(["Why?"]);
  expect(screen.getByText("Water?")).toBeOnTheScreen();
});

test("the next spoken sentence renders only its own caption", async () => {
  const { state$ } = await renderCall();
  act(() => void state$.playingSentence.set({ turnId: "Yes. Today.", text: "Yes." }));

  const texts = listTextsRenderedBy(() =>
    state$.playingSentence.set({ turnId: "Yes. Today.", text: "Today." }),
  );

  expect(texts).toEqual(["Yes. Today."]);
});

test("a second of the call renders only the timer", async () => {
  await renderCall();

  expect(listTextsRenderedBy(() => jest.advanceTimersByTime(1_000))).toEqual(["00:01"]);
});
