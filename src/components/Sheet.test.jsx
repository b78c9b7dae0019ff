import { Modal, ScrollView, TextInput } from "react-native";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import Sheet from "./Sheet";

test("on iOS a sheet counts as hidden only once the system has dismissed it", async () => {
  const seenAtHiding = [];
  const onHidden = () => seenAtHiding.push(screen.UNSAFE_getByType(Modal).instance.isDismissed);
  render(<Sheet visible title="Dates" onHidden={onHidden} />);
  screen.rerender(<Sheet visible={false} title="Dates" onHidden={onHidden} />);
  await waitFor(() => expect(seenAtHiding).toEqual([true]));
});

test("a field that the keyboard would hide is scrolled into view, and one in view stays put", async () => {
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (content, report) => report(0, 300, 200, 44),
  });
  render(<Sheet visible title="Upload" />);
  const list = screen.UNSAFE_getByType(ScrollView);
  const resize = (height) =>
    act(async () => fireEvent(list, "layout", { nativeEvent: { layout: { height } } }));

  await resize(500);
  expect(list.instance.scrollTo).not.toHaveBeenCalled();
  await resize(200);
  expect(list.instance.scrollTo).toHaveBeenCalledWith({ y: 184, animated: false });
});
