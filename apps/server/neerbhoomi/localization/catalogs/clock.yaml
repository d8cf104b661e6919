after_midnight: {en: '{time} am', hi: 'रात {time}', ta: 'இரவு {time}'}
morning: {en: '{time} am', hi: 'सुबह {time}', ta: 'காலை {time}'}
afternoon: {en: '{time} pm', hi: 'दोपहर {time}', ta: 'மதியம் {time}'}
evening: {en: '{time} pm', hi: 'शाम {time}', ta: 'மாலை {time}'}
night: {en: '{time} pm', hi: 'रात {time}', ta: 'இரவு {time}'}
