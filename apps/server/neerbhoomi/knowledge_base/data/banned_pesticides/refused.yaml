- code: trichlorophenoxyacetic_acid
  name: {en: '2,4,5-T', hi: '2,4,5-टी', ta: '2,4,5-டி'}
  status: refused
  sources: [cibrc_banned]
- code: ammonium_sulphamate
  name: {en: ammonium sulphamate, hi: अमोनियम सल्फामेट, ta: அம்மோனியம் சல்ஃபமேட்}
  status: refused
  sources: [cibrc_banned]
- code: azinphos_ethyl
  name: {en: azinphos ethyl, hi: एज़िनफॉस इथाइल, ta: அசின்பாஸ் எத்தில்}
  status: refused
  sources: [cibrc_banned]
- code: azinphos_methyl
  name: {en: azinphos methyl, hi: एज़िनफॉस मिथाइल, ta: அசின்பாஸ் மெத்தில்}
  status: refused
  sources: [cibrc_banned]
- code: binapacryl
  name: {en: binapacryl, hi: बिनापाक्रिल, ta: பைனாபாக்ரில்}
  status: refused
  sources: [cibrc_banned]
- code: calcium_arsenate
  name: {en: calcium arsenate, hi: कैल्शियम आर्सेनेट, ta: கால்சியம் ஆர்சனேட்}
  status: refused
  sources: [cibrc_banned]
- code: carbophenothion
  name: {en: carbophenothion, hi: कार्बोफेनोथियान, ta: கார்போஃபெனோதியான்}
  status: refused
  sources: [cibrc_banned]
- code: chinomethionate
  name: {en: chinomethionate, hi: चिनोमेथियोनेट, ta: சினோமெத்தியோனேட்}
  aliases: [morestan]
  status: refused
  sources: [cibrc_banned]
- code: dicrotophos
  name: {en: dicrotophos, hi: डाइक्रोटोफॉस, ta: டைகுரோட்டோபாஸ்}
  status: refused
  sources: [cibrc_banned]
- code: epn
  name: {en: EPN, hi: ईपीएन, ta: ஈபிஎன்}
  status: refused
  sources: [cibrc_banned]
- code: fentin_acetate
  name: {en: fentin acetate, hi: फेंटिन एसीटेट, ta: ஃபென்டின் அசிட்டேட்}
  status: refused
  sources: [cibrc_banned]
- code: fentin_hydroxide
  name: {en: fentin hydroxide, hi: फेंटिन हाइड्रॉक्साइड, ta: ஃபென்டின் ஹைட்ராக்சைடு}
  status: refused
  sources: [cibrc_banned]
- code: lead_arsenate
  name: {en: lead arsenate, hi: लेड आर्सेनेट, ta: லெட் ஆர்சனேட்}
  status: refused
  sources: [cibrc_banned]
- code: leptophos
  name: {en: leptophos, hi: लेप्टोफॉस, ta: லெப்டோபாஸ்}
  aliases: [phosvel]
  status: refused
  sources: [cibrc_banned]
- code: mephosfolan
  name: {en: mephosfolan, hi: मेफॉस्फोलान, ta: மெபாஸ்ஃபோலான்}
  status: refused
  sources: [cibrc_banned]
- code: mevinphos
  name: {en: mevinphos, hi: मेविनफॉस, ta: மெவின்பாஸ்}
  aliases: [phosdrin]
  status: refused
  sources: [cibrc_banned]
- code: disulfoton
  name: {en: disulfoton, hi: डाइसल्फोटॉन, ta: டைசல்ஃபோட்டான்}
  aliases: [thiodemeton]
  status: refused
  sources: [cibrc_banned]
- code: vamidothion
  name: {en: vamidothion, hi: वैमिडोथियान, ta: வாமிடோதியான்}
  status: refused
  sources: [cibrc_banned]
