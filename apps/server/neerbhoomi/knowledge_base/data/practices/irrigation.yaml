- code: water_vegetable
  text:
    en: Water lightly every 4 to 6 days in summer and every 10 to 12 in winter; never let the soil dry out during flowering and picking, or let water stand.
    hi: गर्मी में हर 4 से 6 दिन और सर्दी में हर 10 से 12 दिन पर हल्का पानी दें; फूल और तुड़ाई के समय मिट्टी सूखने न दें और पानी खड़ा न रहने दें।
    ta: கோடையில் 4 முதல் 6 நாளுக்கும், குளிர்காலத்தில் 10 முதல் 12 நாளுக்கும் ஒருமுறை லேசாகப் பாய்ச்சுங்கள்; பூக்கும்போதும் பறிக்கும்போதும் மண் காயவோ நீர் தேங்கவோ விடாதீர்கள்.
- code: water_root
  text:
    en: Water lightly after planting, then every 7 to 12 days when it does not rain; keep the moisture even while the crop swells underground, and never let water stand.
    hi: बुवाई के बाद हल्का पानी दें, फिर बारिश न हो तो हर 7 से 12 दिन पर; कंद या जड़ बढ़ते समय नमी एक जैसी रखें और पानी खड़ा न रहने दें।
    ta: நட்டவுடன் லேசாகவும், பிறகு மழை இல்லாவிட்டால் 7 முதல் 12 நாளுக்கு ஒருமுறையும் பாய்ச்சுங்கள்; கிழங்கு பெருக்கும்போது சீரான ஈரம் வைத்து, நீர் தேங்க விடாதீர்கள்.
- code: water_seed_spice
  text:
    en: Water lightly at sowing and about a week later, then every three to four weeks; do not water in cloudy weather or once the seed is ripening.
    hi: बुवाई पर और करीब हफ्ते भर बाद हल्का पानी दें, फिर हर तीन-चार हफ्ते पर; बादल वाले मौसम में और दाना पकते समय पानी न दें।
    ta: விதைத்தவுடனும் ஒரு வாரம் கழித்தும் லேசாகவும், பிறகு மூன்று நான்கு வாரத்துக்கு ஒருமுறையும் பாய்ச்சுங்கள்; மேகமூட்டத்திலும் விதை முற்றும்போதும் பாய்ச்சாதீர்கள்.
- code: water_pulse
  text:
    en: Water when the soil is dry at flowering and at pod filling; keep each watering light, because standing water rots the roots.
    hi: फूल आते और फली भरते समय मिट्टी सूखी हो तो पानी दें; सिंचाई हल्की रखें, क्योंकि खड़े पानी से जड़ें सड़ती हैं।
    ta: பூக்கும்போதும் காய் பிடிக்கும்போதும் மண் காய்ந்திருந்தால் பாய்ச்சுங்கள்; நீர் தேங்கினால் வேர் அழுகும் என்பதால் லேசாகவே பாய்ச்சுங்கள்.
- code: water_orchard
  text:
    en: In dry weather, water young plants weekly and bearing ones every 10 to 15 days while the fruit grows; water in a ring, away from the trunk.
    hi: सूखे मौसम में छोटे पौधों को हर हफ्ते और फल बढ़ते समय बड़े पेड़ों को हर 10 से 15 दिन पर पानी दें; पानी तने से दूर, थाले में दें।
    ta: வறண்ட காலத்தில் இளஞ்செடிகளுக்கு வாரந்தோறும், காய் பெருக்கும் மரங்களுக்கு 10 முதல் 15 நாளுக்கு ஒருமுறையும் பாய்ச்சுங்கள்; தண்டில் படாமல் வட்டப் பாத்தியில் பாய்ச்சுங்கள்.
- code: water_leafy
  text:
    en: Water about weekly in warm weather and every 10 to 15 days in winter, and after each cutting.
    hi: गर्मी में करीब हर हफ्ते, सर्दी में हर 10 से 15 दिन पर, और हर कटाई के बाद पानी दें।
    ta: வெயில் காலத்தில் வாரந்தோறும், குளிர்காலத்தில் 10 முதல் 15 நாளுக்கு ஒருமுறையும், ஒவ்வொரு அறுப்புக்குப் பிறகும் பாய்ச்சுங்கள்.
