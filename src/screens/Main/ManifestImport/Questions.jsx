import { useTranslation } from "react-i18next";
import AskManagerLink from "@components/cards/AskManagerLink";
import ChoiceField from "@components/ChoiceField";
import Notice from "@components/Notice";
import SelectField from "@components/SelectField";
import { NAMESAKE_ANSWERS } from "@core/schemas/traveller";
import { DATE_ORDERS } from "@core/tableFormats";
import { translateMessage } from "@locales/setup";
import { COUNTRY_OPTIONS, roomOptions } from "@utils/travellerText";

/** What holds the import back. A question that was answered here keeps its field, for second thoughts. */
const Questions = ({ questions, answers, onAnswer, threadId }) => {
  const { t } = useTranslation();
  const orders = DATE_ORDERS.map((value) => ({
    value,
    label: t(`bookings.import.order.${value}`),
  }));
  const namesakes = NAMESAKE_ANSWERS.map((value) => ({
    value,
    label: t(`bookings.import.namesakes.${value}`),
  }));
  const fields = [
    ["dateOrder", ChoiceField, orders],
    ["namesakes", ChoiceField, namesakes],
    ["nationality", SelectField, COUNTRY_OPTIONS],
    ["roomType", ChoiceField, roomOptions()],
  ];

  return (
    <>
      {questions
        .filter(({ answer }) => !answer)
        .map(({ code, message }) => (
          <Notice key={code} kind="bad" text={translateMessage(message)}>
            {code === "manifest_full" && <AskManagerLink threadId={threadId} />}
          </Notice>
        ))}
      {fields.map(([name, Field, options]) => {
        const question = questions.find(({ answer }) => answer === name);
        if (!question && !answers[name]) return null;
        return (
          <Field
            key={name}
            label={t(`bookings.import.answer.${name}`)}
            error={translateMessage(question?.message)}
            options={options}
            value={answers[name]}
            onChange={(value) => onAnswer({ ...answers, [name]: value })}
          />
        );
      })}
    </>
  );
};

export default Questions;
