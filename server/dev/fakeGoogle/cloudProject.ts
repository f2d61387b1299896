/** The one Google Cloud project that the fake knows. Its credentials are valid nowhere else. */
export const CLOUD_PROJECT = {
  clientId: 'formfold-local.apps.example.com',
  clientSecret: 'formfold-local-client-secret',
  topicName: 'projects/formfold-local/topics/form-responses',
  subscriptionName: 'projects/formfold-local/subscriptions/form-responses',
  serviceAccountEmail: 'pubsub-push@formfold-local.example.com',
};
