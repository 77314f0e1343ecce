export const gameMessages = {
  gameNames: {
    match: 'Match pairs',
    blank: 'Fill in the blank',
    crossword: 'Crossword',
    wordsearch: 'Word search',
    build: 'Build the sentence',
  },
  // Each is the title of a game's screen and should fit on one line.
  gameInstructions: {
    match: 'Tap the matching pairs',
    blank: 'Choose the missing term',
    crossword: 'Solve the clues',
    wordsearch: 'Drag across each term',
    build: 'Put the words in order',
  },
  games: {
    subtitle_one: 'Play with the {{count, number}} term you have learned',
    subtitle_other: 'Play with the {{count, number}} terms you have learned',
    lockedSubtitle: 'Five ways to practise the terms you learn',
    learnMore_one: 'Learn {{count, number}} more word to play',
    learnMore_other: 'Learn {{count, number}} more words to play',
    gameOfDay: 'Game of the Day',
    // Badges. "Free" means at no cost.
    free: 'Free',
    freeToday: 'Free today',
    played: 'Played',
    premium: 'Premium',
    play: 'Play',
    playAgain: 'Play again',
    bestScore: 'Best: {{score, number}}',
    notPlayed: 'Not played yet',
  },
  game: {
    progress: 'Game progress',
    score: 'Score: {{score, number}}',
    // Consecutive right answers; always 2 or more.
    combo: '{{length, number}} in a row',
    round: 'Round {{current, number}} of {{total, number}}',
    // A button that checks the answer.
    check: 'Check',
    correct: 'Correct!',
    incorrect: 'Not quite',
    // For screen readers; text is the wording of a tile.
    correctTile: '{{text}}, correct',
    incorrectTile: '{{text}}, incorrect',
    leaveTitle: 'Leave this game?',
    leaveMessage: 'Your points are saved only when you finish.',
    leave: 'Leave game',
    keepPlaying: 'Keep playing',
    backToGames: 'Back to Games',
    unavailableTitle: 'This game needs more words',
    unavailableMessage: 'The terms you know do not suit it yet. Learn a few more and come back.',
  },
  crossword: {
    // The clue's number and direction.
    across: '{{number, number}} Across',
    down: '{{number, number}} Down',
    previousClue: 'Previous clue',
    nextClue: 'Next clue',
    revealLetter: 'Reveal a letter',
    deleteLetter: 'Delete letter',
    noMistakes: 'No mistakes so far',
    mistakes_one: '{{count, number}} wrong letter',
    mistakes_other: '{{count, number}} wrong letters',
  },
  // For screen readers: one square of the crossword or the word search.
  gameGrid: {
    cell: '{{letter}}, row {{row, number}}, column {{column, number}}',
    emptyCell: 'Empty, row {{row, number}}, column {{column, number}}',
  },
  wordSearch: {
    showWord: 'Show the word',
    tapHint: 'Or tap its first and last letters',
    tapLastLetter: 'Now tap the last letter',
  },
  buildSentence: {
    tryAgain: 'Not quite. Move the marked words and try once more.',
    // For screen readers.
    wordInSentence: '{{word}}, word {{position, number}} of the sentence',
    addHint: 'Adds the word to the sentence',
    removeHint: 'Takes the word out of the sentence',
  },
  gameResult: {
    // Titles for one, two and three stars.
    title1: 'Good practice',
    title2: 'Well played',
    title3: 'Excellent!',
    stars_one: '{{count, number}} star out of 3',
    stars_other: '{{count, number}} stars out of 3',
    newBest: 'New best score',
    // Labels below a number.
    points_one: 'point',
    points_other: 'points',
    firstTry: 'right first time',
    longestCombo: 'in a row',
    best: 'best score',
    scoring:
      'Right first time: {{correct, number}} points, plus a bonus for answers in a row. After a hint or a slip: {{assisted, number}}.',
    nothingMissed: 'You knew every term first time.',
    saveFailed: 'Your score could not be saved. Your phone may be out of space.',
  },
};
