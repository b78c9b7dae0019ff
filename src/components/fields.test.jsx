import { useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { fireEvent, render, screen } from "@testing-library/react-native";
import CountField from "./CountField";
import DateRangeField from "./DateRangeField";
import DayField from "./DayField";
import NumberField from "./NumberField";

/** Renders a field that keeps its own value, and returns a reader of that value. */
function renderField(Field, { value: initial = null, ...props }) {
  let latest = initial;
  const Holder = () => {
    const [value, setValue] = useState(initial);
    latest = value;
    return <Field label="Field" value={value} onChange={setValue} {...props} />;
  };
  render(<Holder />, { wrapper: SafeAreaProvider });
  return () => latest;
}

const button = (name) => screen.getByRole("button", { name });
const press = (name) => fireEvent.press(button(name));
const type = (text) => fireEvent.changeText(screen.getByLabelText("Field"), text);

test.each([
  ["12.", 12],
  ["12,5", 12.5],
  ["", null],
  ["1,200", NaN],
  ["abc", NaN],
])("typing %j gives %d and stays as typed", (text, number) => {
  const value = renderField(NumberField, { value: 5 });
  type(text);
  expect(value()).toBe(number);
  expect(screen.getByLabelText("Field")).toHaveDisplayValue(text);
});

test("a count steps within its limits, while typing past them is left for the schema", () => {
  const value = renderField(CountField, { min: 10, max: 200 });
  press("Increase Field");
  expect(value()).toBe(10);
  expect(button("Decrease Field")).toBeDisabled();
  type("250");
  expect(value()).toBe(250);
  press("Decrease Field");
  expect(screen.getByLabelText("Field")).toHaveDisplayValue("200");
});

test("a closed or too early day cannot be picked", () => {
  const isDayDisabled = (day) => day === "2031-03-12";
  const value = renderField(DayField, { minDay: "2031-03-10", isDayDisabled });
  press(/^Field/);
  expect(button("9 March 2031")).toBeDisabled();
  expect(button("12 March 2031")).toBeDisabled();
  expect(button("Previous month")).toBeDisabled();
  press("10 March 2031");
  expect(value()).toBe("2031-03-10");
});

test("a range runs across months, and an earlier second tap starts it again", () => {
  const value = renderField(DateRangeField, { minDay: "2031-03-10" });
  press(/^Start date/);
  press("30 March 2031");
  press("28 March 2031");
  expect(value()).toEqual({ startDate: "2031-03-28", endDate: null });
  press("Next month");
  press("2 April 2031");
  expect(value()).toEqual({ startDate: "2031-03-28", endDate: "2031-04-02" });
  expect(screen.getByText("28 Mar – 2 Apr 2031 · 6 days")).toBeOnTheScreen();
});
