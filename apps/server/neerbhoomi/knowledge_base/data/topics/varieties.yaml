# Named varieties. No fact is a default, so that "urea for PR 126" stays a fertilizer question.
- code: pbw_826
  category: seed
  name: {en: PBW 826, hi: पीबीडब्ल्यू 826, ta: பிபிடபிள்யூ 826}
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: PBW 826 wheat matures in about 148 days and averages 24 quintals an acre. It is for timely sowing, and fairly resistant to rusts.
        hi: पीबीडब्ल्यू 826 गेहूं करीब 148 दिन में पकता है और औसतन 24 क्विंटल प्रति एकड़ देता है। यह समय की बुवाई के लिए है और रतुआ काफी हद तक सह लेता है।
        ta: பிபிடபிள்யூ 826 கோதுமை சுமார் 148 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 24 குவிண்டால் தரும். உரிய கால விதைப்புக்கானது; துரு நோயை ஓரளவு தாங்கும்.
      sources: [pau_rabi]

- code: hd_3086
  category: seed
  name: {en: HD 3086, hi: एचडी 3086, ta: எச்டி 3086}
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: HD 3086 wheat matures in about 148 days and averages 23 quintals an acre. It catches new races of yellow rust, so watch for that.
        hi: एचडी 3086 गेहूं करीब 148 दिन में पकता है और औसतन 23 क्विंटल प्रति एकड़ देता है। इसमें पीला रतुआ लग सकता है, इसलिए नज़र रखें।
        ta: எச்டி 3086 கோதுமை சுமார் 148 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 23 குவிண்டால் தரும். மஞ்சள் துரு நோய் தாக்கலாம் என்பதால் கவனியுங்கள்.
      sources: [pau_rabi]

- code: dbw_222
  category: seed
  name: {en: DBW 222, hi: डीबीडब्ल्यू 222, ta: டிபிடபிள்யூ 222}
  aliases: [karan narendra]
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: DBW 222 wheat matures in about 150 days and averages 22 quintals an acre. It resists brown rust but can catch yellow rust.
        hi: डीबीडब्ल्यू 222 गेहूं करीब 150 दिन में पकता है और औसतन 22 क्विंटल प्रति एकड़ देता है। इसमें भूरा रतुआ नहीं लगता, पर पीला लग सकता है।
        ta: டிபிடபிள்யூ 222 கோதுமை சுமார் 150 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 22 குவிண்டால் தரும். பழுப்புத் துருவைத் தாங்கும்; மஞ்சள் துரு தாக்கலாம்.
      sources: [pau_rabi]

- code: pbw_752
  category: seed
  name: {en: PBW 752, hi: पीबीडब्ल्यू 752, ta: பிபிடபிள்யூ 752}
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: PBW 752 wheat matures in about 130 days and averages 19 quintals an acre. It is for late sowing with irrigation.
        hi: पीबीडब्ल्यू 752 गेहूं करीब 130 दिन में पकता है और औसतन 19 क्विंटल प्रति एकड़ देता है। यह सिंचित पछेती बुवाई के लिए है।
        ta: பிபிடபிள்யூ 752 கோதுமை சுமார் 130 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 19 குவிண்டால் தரும். பாசனத்துடன் தாமத விதைப்புக்கானது.
      sources: [pau_rabi]

- code: pbw_771
  category: seed
  name: {en: PBW 771, hi: पीबीडब्ल्यू 771, ta: பிபிடபிள்யூ 771}
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: PBW 771 wheat matures in about 133 days and averages 19 quintals an acre. It is for late sowing with irrigation.
        hi: पीबीडब्ल्यू 771 गेहूं करीब 133 दिन में पकता है और औसतन 19 क्विंटल प्रति एकड़ देता है। यह सिंचित पछेती बुवाई के लिए है।
        ta: பிபிடபிள்யூ 771 கோதுமை சுமார் 133 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 19 குவிண்டால் தரும். பாசனத்துடன் தாமத விதைப்புக்கானது.
      sources: [pau_rabi]

- code: pr_126
  category: seed
  name: {en: PR 126, hi: पीआर 126, ta: பிஆர் 126}
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: PR 126 paddy matures in about 93 days after transplanting and averages 30 quintals an acre. Transplant seedlings at 25 to 30 days.
        hi: पीआर 126 धान रोपाई के बाद करीब 93 दिन में पकता है और औसतन 30 क्विंटल प्रति एकड़ देता है। 25 से 30 दिन की पौध रोपें।
        ta: பிஆர் 126 நெல் நட்ட பின் சுமார் 93 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 30 குவிண்டால் தரும். 25 முதல் 30 நாள் நாற்றை நடுங்கள்.
      sources: [pau_kharif]

- code: pr_131
  category: seed
  name: {en: PR 131, hi: पीआर 131, ta: பிஆர் 131}
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: PR 131 paddy matures in about 110 days after transplanting and averages 31 quintals an acre. It resists bacterial blight and lodging.
        hi: पीआर 131 धान रोपाई के बाद करीब 110 दिन में पकता है और औसतन 31 क्विंटल प्रति एकड़ देता है। इसमें जीवाणु झुलसा नहीं लगता और यह कम गिरता है।
        ta: பிஆர் 131 நெல் நட்ட பின் சுமார் 110 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 31 குவிண்டால் தரும். பாக்டீரியா இலைக்கருகலைத் தாங்கும்; எளிதில் சாயாது.
      sources: [pau_kharif]

- code: pusa_basmati_1509
  category: seed
  name: {en: Pusa Basmati 1509, hi: पूसा बासमती 1509, ta: பூசா பாஸ்மதி 1509}
  aliases: ['1509']
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: Pusa Basmati 1509 paddy matures in about 95 days after transplanting and averages 16 quintals an acre. Transplant seedlings at 25 days.
        hi: पूसा बासमती 1509 धान रोपाई के बाद करीब 95 दिन में पकता है और औसतन 16 क्विंटल प्रति एकड़ देता है। 25 दिन की पौध रोपें।
        ta: பூசா பாஸ்மதி 1509 நெல் நட்ட பின் சுமார் 95 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 16 குவிண்டால் தரும். 25 நாள் நாற்றை நடுங்கள்.
      sources: [pau_kharif]

- code: pusa_basmati_1121
  category: seed
  name: {en: Pusa Basmati 1121, hi: पूसा बासमती 1121, ta: பூசா பாஸ்மதி 1121}
  aliases: ['1121']
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: Pusa Basmati 1121 paddy matures in about 107 days after transplanting and averages 14 quintals an acre. It grows tall, with extra long grain.
        hi: पूसा बासमती 1121 धान रोपाई के बाद करीब 107 दिन में पकता है और औसतन 14 क्विंटल प्रति एकड़ देता है। इसका पौधा ऊंचा और दाना बहुत लंबा होता है।
        ta: பூசா பாஸ்மதி 1121 நெல் நட்ட பின் சுமார் 107 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 14 குவிண்டால் தரும். உயரமாக வளரும்; அரிசி மிக நீளமானது.
      sources: [pau_kharif]

- code: pusa_basmati_1718
  category: seed
  name: {en: Pusa Basmati 1718, hi: पूसा बासमती 1718, ta: பூசா பாஸ்மதி 1718}
  aliases: ['1718']
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: Pusa Basmati 1718 paddy matures in about 114 days after transplanting and averages 17 quintals an acre. It resists bacterial blight.
        hi: पूसा बासमती 1718 धान रोपाई के बाद करीब 114 दिन में पकता है और औसतन 17 क्विंटल प्रति एकड़ देता है। इसमें जीवाणु झुलसा नहीं लगता।
        ta: பூசா பாஸ்மதி 1718 நெல் நட்ட பின் சுமார் 114 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 17 குவிண்டால் தரும். பாக்டீரியா இலைக்கருகலைத் தாங்கும்.
      sources: [pau_kharif]

- code: pusa_basmati_1847
  category: seed
  name: {en: Pusa Basmati 1847, hi: पूसा बासमती 1847, ta: பூசா பாஸ்மதி 1847}
  aliases: ['1847']
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: Pusa Basmati 1847 paddy matures in about 99 days after transplanting and averages 19 quintals an acre. It resists bacterial blight, and partly neck blast.
        hi: पूसा बासमती 1847 धान रोपाई के बाद करीब 99 दिन में पकता है और औसतन 19 क्विंटल प्रति एकड़ देता है। इसमें जीवाणु झुलसा नहीं लगता और गर्दन तोड़ भी कम लगता है।
        ta: பூசா பாஸ்மதி 1847 நெல் நட்ட பின் சுமார் 99 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 19 குவிண்டால் தரும். பாக்டீரியா இலைக்கருகலையும், ஓரளவு கழுத்துக் குலைநோயையும் தாங்கும்.
      sources: [pau_kharif]

- code: co_51
  category: seed
  name: {en: CO 51, hi: को 51, ta: கோ 51}
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: CO 51 paddy matures in about 110 days and averages 27 quintals an acre. It suits the kuruvai, sornavari and navarai seasons.
        hi: को 51 धान करीब 110 दिन में पकता है और औसतन 27 क्विंटल प्रति एकड़ देता है। यह कुरुवई, सोर्णवारी और नवरई मौसम के लिए है।
        ta: கோ 51 நெல் சுமார் 110 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 27 குவிண்டால் தரும். குறுவை, சொர்ணவாரி, நவரைப் பட்டங்களுக்கு ஏற்றது.
      sources: [tnau_agriculture]

- code: adt_37
  category: seed
  name: {en: ADT 37, hi: एडीटी 37, ta: ஏடிடி 37}
  aliases: [ஆடுதுறை 37]
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: ADT 37 paddy matures in about 105 days and averages 25 quintals an acre. It suits the kuruvai, sornavari and navarai seasons.
        hi: एडीटी 37 धान करीब 105 दिन में पकता है और औसतन 25 क्विंटल प्रति एकड़ देता है। यह कुरुवई, सोर्णवारी और नवरई मौसम के लिए है।
        ta: ஏடிடி 37 நெல் சுமார் 105 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 25 குவிண்டால் தரும். குறுவை, சொர்ணவாரி, நவரைப் பட்டங்களுக்கு ஏற்றது.
      sources: [tnau_agriculture]

- code: adt_36
  category: seed
  name: {en: ADT 36, hi: एडीटी 36, ta: ஏடிடி 36}
  aliases: [ஆடுதுறை 36]
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: ADT 36 paddy matures in about 110 days and averages 22 quintals an acre. It suits the kuruvai, sornavari and navarai seasons.
        hi: एडीटी 36 धान करीब 110 दिन में पकता है और औसतन 22 क्विंटल प्रति एकड़ देता है। यह कुरुवई, सोर्णवारी और नवरई मौसम के लिए है।
        ta: ஏடிடி 36 நெல் சுமார் 110 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 22 குவிண்டால் தரும். குறுவை, சொர்ணவாரி, நவரைப் பட்டங்களுக்கு ஏற்றது.
      sources: [tnau_agriculture]

- code: adt_53
  category: seed
  name: {en: ADT 53, hi: एडीटी 53, ta: ஏடிடி 53}
  aliases: [ஆடுதுறை 53]
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: ADT 53 paddy matures in about 115 days and averages 26 quintals an acre. It suits the kuruvai, sornavari and navarai seasons.
        hi: एडीटी 53 धान करीब 115 दिन में पकता है और औसतन 26 क्विंटल प्रति एकड़ देता है। यह कुरुवई, सोर्णवारी और नवरई मौसम के लिए है।
        ta: ஏடிடி 53 நெல் சுமார் 115 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 26 குவிண்டால் தரும். குறுவை, சொர்ணவாரி, நவரைப் பட்டங்களுக்கு ஏற்றது.
      sources: [tnau_agriculture]

- code: adt_43
  category: seed
  name: {en: ADT 43, hi: एडीटी 43, ta: ஏடிடி 43}
  aliases: [ஆடுதுறை 43]
  facts:
    - kinds: [sow.variety_traits, sow.variety, harvest.time, harvest.yield]
      text:
        en: ADT 43 paddy matures in about 110 days and averages 24 quintals an acre. It suits the kuruvai and sornavari seasons.
        hi: एडीटी 43 धान करीब 110 दिन में पकता है और औसतन 24 क्विंटल प्रति एकड़ देता है। यह कुरुवई और सोर्णवारी मौसम के लिए है।
        ta: ஏடிடி 43 நெல் சுமார் 110 நாளில் முற்றும்; ஏக்கருக்குச் சராசரியாக 24 குவிண்டால் தரும். குறுவை, சொர்ணவாரிப் பட்டங்களுக்கு ஏற்றது.
      sources: [tnau_agriculture]
