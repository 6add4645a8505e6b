import type { ReactElement } from "react";
import { Linking, type StyleProp, View, type ViewStyle } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Spinner } from "@/components/Spinner";

import { PickerMessage } from "./PickerMessage";
import type { AddressBook } from "./use-address-book";

type ContactsAccessProps = { addressBook: AddressBook; style?: StyleProp<ViewStyle> };

/** Explains why contacts are missing, and offers the way to get them. */
export function ContactsAccess({ addressBook, style }: ContactsAccessProps): ReactElement | null {
  const { status, contacts, requestAccess } = addressBook;

  switch (status) {
    case "loading":
      return <Spinner label="Loading contacts" style={style} />;
    case "undetermined":
      return (
        <View style={style}>
          <PickerMessage
            icon="people-outline"
            message="Allow access to choose people by name."
            title="Pick from your contacts"
          >
            <Button label="Show my contacts" onPress={requestAccess} />
          </PickerMessage>
        </View>
      );
    case "granted":
      return contacts.length > 0 ? null : (
        <View style={style}>
          <PickerMessage
            icon="people-outline"
            message="Type a phone number or an e-mail address instead."
            title="No contacts on this device"
          />
        </View>
      );
    case "limited":
      return (
        <Banner
          action={{ label: "Add more", onPress: requestAccess }}
          icon="people-outline"
          message="Offhand sees only the contacts you selected."
          style={style}
          tone="neutral"
        />
      );
    case "denied":
      return (
        <Banner
          action={{ label: "Turn on", onPress: () => Linking.openSettings() }}
          icon="people-outline"
          message="Contacts access is off for Offhand."
          style={style}
        />
      );
    case "failed":
      return (
        <Banner
          action={{ label: "Try again", onPress: requestAccess }}
          icon="alert-circle-outline"
          message="Your contacts couldn’t be read."
          style={style}
          tone="error"
        />
      );
  }
}
