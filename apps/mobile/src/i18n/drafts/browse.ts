export const browseMessages = {
  // File sizes. Use the unit symbols that phones show in this language.
  sizes: { kilobytes: '{{size, number}} kB', megabytes: '{{size, number}} MB' },
  topicGroups: {
    core: 'Core clinical vocabulary',
    history: 'Symptoms and history taking',
    treatment: 'Diagnosis and treatment',
    anatomy: 'Anatomy and pharmacology',
    // OR is the operating room; ICU is intensive care.
    ward: 'Ward, OR, emergency and ICU',
    team: 'Team English',
  },
  // Filter pills of one or two words. After the first two, each shortens a name in topicGroups.
  topicFilters: {
    all: 'All',
    recommended: 'For you',
    core: 'Core',
    history: 'Symptoms',
    treatment: 'Diagnosis',
    anatomy: 'Anatomy',
    ward: 'Ward',
    team: 'Team',
  },
  topics: {
    filterLabel: 'Filter topics',
    recommendedTitle: 'Picked for you',
    // A link to the learner's role and exams in Profile.
    changeGoals: 'Change',
    emptyTitle: 'No suggestions yet',
    emptyMessage: 'No topic is marked for your role and exams, but every topic is open to you.',
    browseAll: 'Browse all topics',
  },
  topicDetail: {
    study: 'Study this topic',
    terms: 'Terms',
    finishedTitle: 'Topic complete',
    finishedMessage: 'You have learned every term here. Reviews will keep them fresh.',
    nextTopic: 'Next topic',
    removedTitle: 'This topic is no longer available',
    removedMessage: 'The word list was updated. Your progress has been kept.',
  },
  topicDownload: {
    availableTitle: 'Study offline',
    availableMessage: 'Pictures and audio',
    // {{size}} is a file size, such as "1.2 MB".
    sizeMessage: 'Pictures and audio, {{size}}',
    download: 'Download for offline use',
    downloadingTitle: 'Downloading',
    // Both values are file sizes.
    progress: '{{downloaded}} of {{total}}',
    completeTitle: 'Available offline',
    failedTitle: 'Download stopped',
    failedMessage: 'Check your connection and try again.',
    offlineTitle: 'You are offline',
    offlineMessage: 'Connect to download pictures and audio.',
  },
  search: {
    inputLabel: 'Search terms',
    // Must fit in a one-line field: about 25 characters.
    placeholder: 'Term or translation',
    clearInput: 'Clear the search field',
    keepTyping: 'Type at least two letters.',
    resultCount_one: '{{count, number}} term found',
    resultCount_other: '{{count, number}} terms found',
    nearSpellings: 'No exact match. Did you mean:',
    recentTitle: 'Recent searches',
    // A link that deletes the recent searches.
    clearRecent: 'Clear',
    emptyTitle: 'Heard a new word?',
    emptyMessage: 'Find it by its UK or US spelling, short form, translation or a patient’s words.',
    // The screen reader's name for an example search.
    searchFor: 'Search for {{query}}',
    noResultsTitle: 'No terms found',
    noResultsMessage: 'Check the spelling or try a shorter word.',
  },
  termDetail: {
    addToToday: 'Add to today',
    newTermsLeft_one: '{{count, number}} new term left today',
    newTermsLeft_other: '{{count, number}} new terms left today',
    // The heading above the link to the term's topic.
    topic: 'Topic',
    pending: 'You will meet it in your next session.',
    nextSession: 'It comes back in your next session.',
    dueToday: 'Next review: today',
    dueTomorrow: 'Next review: tomorrow',
    dueLater: 'Next review: {{date}}',
    removedTitle: 'This term is no longer available',
  },
};
