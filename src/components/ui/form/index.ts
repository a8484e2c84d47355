export { ChoiceField } from './choice-field';
export { Field } from './field';
export { MultiChoiceField } from './multi-choice-field';
export { NumberField } from './number-field';
export { PasswordField } from './password-field';
export { StepperField } from './stepper-field';
export { SwitchField } from './switch-field';
export { TextField } from './text-field';
