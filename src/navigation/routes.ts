import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabParams = {
  FormList: undefined;
  BrowseDrive: undefined;
  Settings: undefined;
};

export type FormTabParams = {
  Builder: undefined;
  Responses: undefined;
  Share: undefined;
};

export interface FormParams {
  localId: string;
}

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  TemplatePicker: undefined;
  Privacy: undefined;
  Form: FormParams & NavigatorScreenParams<FormTabParams>;
  Preview: FormParams;
  Present: FormParams;
  AnswerList: FormParams & { questionId: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
