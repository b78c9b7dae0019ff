import { Button } from "react-native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { z } from "zod";
import FormField from "@components/FormField";
import useSchemaForm from "./useSchemaForm";

const schema = z.object({ note: z.string() });

const NoteForm = ({ action, folded }) => {
  const form = useSchemaForm(schema, { note: "" });
  return (
    <>
      {!folded && <FormField form={form} name="note" label="Note" />}
      <Button title="Send" onPress={form.submit(action)} />
    </>
  );
};

test("the server's fault goes to its field, or is left for a toast once that is folded away", async () => {
  const action = { run: jest.fn((_, { onError }) => onError({ fields: { note: "Too vague." } })) };
  const send = () => act(async () => fireEvent.press(screen.getByText("Send")));

  render(<NoteForm action={action} />);
  await send();
  expect(action.run).toHaveLastReturnedWith(true);
  expect(screen.getByText("Too vague.")).toBeOnTheScreen();

  screen.rerender(<NoteForm action={action} folded />);
  await send();
  expect(action.run).toHaveLastReturnedWith(false);
});
