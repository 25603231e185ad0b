import type {Schemas} from '../api/types';

export type Contact = {channel: Schemas['Channel']; destination: string};

export type AccountRoutes = {
  Welcome: undefined;
  SignInDisclaimer: Pick<Contact, 'channel'>;
  SignInContact: Pick<Contact, 'channel'>;
  SignInCode: Contact;
  SignInAgain: undefined;
  Settings: undefined;
  TextSize: undefined;
  Disclaimer: undefined;
  AddContact: Pick<Contact, 'channel'>;
  AddContactCode: Contact;
  SignOut: undefined;
  DeleteAccount: undefined;
  DeleteAccountCode: Contact;
};
