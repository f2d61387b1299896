import type { components } from '../../generated/api';

type Schemas = components['schemas'];

export type Form = Schemas['Form'];
export type FormSettings = Schemas['FormSettings'];
export type Item = Schemas['Item'];
export type Question = Schemas['Question'];
export type ChoiceQuestion = Schemas['ChoiceQuestion'];
export type ChoiceOption = Schemas['Option'];
export type ScaleQuestion = Schemas['ScaleQuestion'];
export type RatingQuestion = Schemas['RatingQuestion'];
export type Grading = Schemas['Grading'];
export type FormImage = Schemas['Image'];
export type FormResponse = Schemas['FormResponse'];
export type Answer = Schemas['Answer'];
export type BatchRequest = Schemas['BatchRequest'];
export type DriveFile = Schemas['DriveFile'];
