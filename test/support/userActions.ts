import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { advanceTime } from './renderApp';

async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime();
}

export const pressButton = (name) => pressByRole('button', name);
export const pressLink = (name) => pressByRole('link', name);
export const selectRadio = (name) => pressByRole('radio', name);
export const selectTab = (name) => pressByRole(Platform.OS === 'ios' ? 'button' : 'tab', name);

export async function emitEvent(element, eventName, ...eventData) {
  fireEvent(element, eventName, ...eventData);
  await advanceTime();
}

export function setSwitch(name, value) {
  return emitEvent(screen.getByLabelText(name), 'valueChange', value);
}

/** Types into a field and leaves it focused. */
export async function typeText(label, text) {
  fireEvent(screen.getByLabelText(label), 'focus');
  await emitEvent(screen.getByLabelText(label), 'changeText', text);
}

export async function fillField(label, text) {
  await typeText(label, text);
  await emitEvent(screen.getByLabelText(label), 'blur');
}

/** `localTime` is an ISO date and time without an offset. */
export function pickDateTime(services, fieldName, localTime) {
  services.dateTimePicker.openDialog.mockResolvedValueOnce({
    status: 'selected',
    value: new Date(localTime),
  });
  return pressButton(fieldName);
}

export function pickDate(services, fieldName, date) {
  return pickDateTime(services, fieldName, `${date}T00:00:00`);
}

export async function fillProfileForm(services, { name, kind, sex, birthDate }) {
  await selectRadio(kind === 'adult' ? /^Adult/ : /^Child/);
  await fillField('Name', name);
  await selectRadio(sex === 'female' ? 'Female' : 'Male');
  await pickDate(services, /^Birth date/, birthDate);
}

export async function switchProfile(name) {
  await pressButton(/^Switch profile/);
  await selectRadio(new RegExp(`^${name},`));
}

export async function openProfileEditor(name) {
  await pressButton(/^Switch profile/);
  await pressButton(`Edit ${name}`);
}

function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

/** Sorts by list index, because FlashList renders recycled rows out of order. */
export function getEntryRowLabels() {
  return screen
    .queryAllByLabelText(/\d{4}, .*BMI /)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map((row) => row.props.accessibilityLabel);
}

export async function pickCsvFile(services, buttonName, csvText) {
  services.files.pickFile.mockResolvedValueOnce({
    status: 'picked',
    fileName: 'weight.csv',
    bytes: new TextEncoder().encode(csvText),
  });
  await pressButton(buttonName);
  await advanceTime();
}

export async function openMoreRow(name) {
  await selectTab('More');
  await pressButton(name);
}

export async function deleteAllData() {
  await openMoreRow('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete');
}

export async function pickOption(label, value) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}`));
  await emitEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
  if (Platform.OS === 'ios') await pressButton('Done');
}
