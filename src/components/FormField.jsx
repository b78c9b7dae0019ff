import useFormField from "@hooks/useFormField";
import { translateMessage } from "@locales/setup";
import TextField from "./TextField";

/** Binds any field that takes `value`, `onChange` and `error` to one name in a form. */
const FormField = ({ form, name, as: Field = TextField, ...rest }) => {
  const { field, fieldState } = useFormField(form, name);
  // An array's fault may sit on the array or on one of its entries.
  const fault = [fieldState.error].flat().find(Boolean);

  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={translateMessage(fault?.message ?? fault?.root?.message)}
      {...rest}
    />
  );
};

export default FormField;
