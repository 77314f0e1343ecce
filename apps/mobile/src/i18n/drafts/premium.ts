export const premiumMessages = {
  // "Wardspeak" and "Premium" are product names. "The store" is the App Store or Google Play.
  premium: {
    title: 'Wardspeak Premium',
    noLimit: 'No daily limit on new terms',
    allGames: 'All five games, every day',
    restore: 'Restore purchases',
    restoring: 'Restoring…',
    freePlan: 'Free plan',
    upgradeTitle: 'Learn without limits',
    upgradeMessage: 'Premium removes the daily limit and opens all five games.',
    // A badge: the learner has Premium now.
    active: 'Premium',
    activeMessage: 'No daily limit. All five games.',
    periodEnd: 'Current period ends on {{date}}',
    changePlan: 'Change plan',
    manageSubscriptions: 'Manage subscriptions',
    storePageFailed: 'The store could not be opened. Look for Subscriptions in your store account.',
  },
  plans: { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' },
  planNames: { monthly: 'Monthly plan', yearly: 'Yearly plan', lifetime: 'Lifetime access' },
  planBilling: {
    monthly: 'Billed every month',
    yearly: 'Billed once a year',
    lifetime: 'One payment',
  },
  // {{price}} includes its currency.
  planTerms: {
    monthly: 'Renews at {{price}} a month until you cancel in the store.',
    yearly: 'Renews at {{price}} a year until you cancel in the store.',
    lifetime: 'One payment of {{price}}. Nothing renews.',
    lifetimeWithSubscription:
      'One payment of {{price}}. Your subscription keeps renewing until you cancel it in the store.',
  },
  paywall: {
    plans: 'Plans',
    // A short badge. {{percent}} includes its percent sign.
    saving: 'Save {{percent}}',
    currentPlan: 'Your plan',
    loading: 'Loading prices…',
    purchasing: 'Waiting for the store…',
    unavailableTitle: 'Prices are unavailable',
    unavailableMessage: 'Check your connection and that you are signed in to the store.',
    // Short links to the terms of use and the privacy policy.
    terms: 'Terms',
    privacy: 'Privacy',
  },
  billingStatuses: {
    purchased: 'Premium is on. Every term and every game is open.',
    planChangeScheduled: 'Your new plan starts when the current period ends.',
    restored: 'Your purchase is restored. Premium is on.',
    pending: 'Waiting for approval. Premium starts as soon as the store confirms your payment.',
    nothingToRestore: 'This store account has no purchase to restore.',
    purchaseFailed: 'The purchase did not go through. Check your connection and payment method.',
    restoreFailed: 'Purchases could not be restored. Check your connection and store account.',
    saveFailed:
      'Your purchase is safe, but this phone could not save it. Free some space, then restore purchases.',
  },
  documents: {
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    disclaimer: 'Disclaimer',
    credits: 'Credits',
  },
  documentSummaries: {
    terms: 'What you agree to when you use Wardspeak.',
    privacy: 'No account, no adverts and no tracking.',
    disclaimer: 'What Wardspeak is, and what it is not.',
    credits: 'Wardspeak is made with these open works.',
  },
  termsOfUse: {
    useTitle: 'Using Wardspeak',
    useBody:
      'Wardspeak is for your own language study. It gives no medical advice, may contain mistakes and does not guarantee an exam result.',
    plansTitle: 'Free and Premium',
    plansBody:
      'The free plan has five new terms a day, unlimited reviews and the Game of the Day. Premium removes the daily limit and opens every game.',
    renewalTitle: 'Subscriptions',
    renewalBody:
      'The App Store or Google Play charges you when you confirm. Monthly and yearly plans renew automatically unless you cancel in the store at least 24 hours before the period ends. Deleting the app does not cancel them.',
    lifetimeTitle: 'Lifetime',
    lifetimeBody:
      'Lifetime is one payment and never expires. Buying it does not cancel a subscription you already have.',
    refundsTitle: 'Restoring and refunds',
    refundsBody:
      'You can restore a purchase on any phone that uses the same store account. The store handles refunds. When Premium ends, you keep all your progress.',
  },
  privacyPolicy: {
    deviceTitle: 'Your progress stays with you',
    deviceBody:
      'Progress, settings and searches are saved on your phone and never sent to us. They leave it only in your phone’s own backup or in a file you choose to share.',
    downloadsTitle: 'Downloads',
    downloadsBody:
      'The app contacts our server to check the connection and to download the word list, pictures and audio. The server’s logs can hold your IP address, the time and the files requested.',
    purchasesTitle: 'Purchases',
    purchasesBody:
      'Apple or Google handles payment. The app learns which plan you have, and never sees your name or card details.',
    permissionsTitle: 'Reminders and speech',
    permissionsBody:
      'Reminders are set on your phone. Example sentences are read by your phone’s speech service. The app never uses your microphone, camera or location.',
    deletionTitle: 'Deleting your data',
    deletionBody:
      'Resetting your progress in Profile erases your study history. Deleting the app removes all its data from your phone.',
  },
  // What each credited work is used for.
  credits: {
    fluentEmoji: 'Everyday objects in the pictures',
    voice: 'The voice of the pronunciations',
    inter: 'Latin and Cyrillic typeface',
    noto: 'Arabic and Devanagari typefaces',
    ionicons: 'Icons',
  },
};
