- code: dalapon
  name: {en: dalapon, hi: डालापॉन, ta: டாலபான்}
  status: withdrawn
  sources: [cibrc_banned]
- code: ferbam
  name: {en: ferbam, hi: फरबाम, ta: ஃபெர்பாம்}
  status: withdrawn
  sources: [cibrc_banned]
- code: formothion
  name: {en: formothion, hi: फॉर्मोथियान, ta: ஃபார்மோதியான்}
  status: withdrawn
  sources: [cibrc_banned]
- code: nickel_chloride
  name: {en: nickel chloride, hi: निकल क्लोराइड, ta: நிக்கல் குளோரைடு}
  status: withdrawn
  sources: [cibrc_banned]
- code: paradichlorobenzene
  name: {en: paradichlorobenzene, hi: पैराडाइक्लोरोबेंज़ीन, ta: பாராடைகுளோரோபென்சீன்}
  status: withdrawn
  sources: [cibrc_banned]
- code: simazine
  name: {en: simazine, hi: सिमाज़ीन, ta: சிமசின்}
  status: withdrawn
  sources: [cibrc_banned]
- code: sirmate
  name: {en: sirmate, hi: सिरमेट, ta: சிர்மேட்}
  status: withdrawn
  sources: [cibrc_banned]
- code: warfarin
  name: {en: warfarin, hi: वारफेरिन, ta: வார்ஃபரின்}
  status: withdrawn
  sources: [cibrc_banned]
