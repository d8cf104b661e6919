- code: harvest_tender
  text:
    en: Pick every two or three days, while the fruit or pod is still tender and the seeds are soft.
    hi: हर दो-तीन दिन में तुड़ाई करें, जब फल या फली नरम हो और बीज कच्चे हों।
    ta: காய் பிஞ்சாகவும் விதை மென்மையாகவும் இருக்கும்போதே இரண்டு மூன்று நாளுக்கு ஒரு முறை பறியுங்கள்.
- code: harvest_firm
  text:
    en: Cut the fruit with a bit of stalk once it is full-sized, firm and glossy.
    hi: फल पूरे आकार का, सख्त और चमकदार हो जाए तो थोड़े डंठल के साथ काटें।
    ta: காய் முழு அளவில், கெட்டியாக, பளபளப்பாக ஆனதும் சிறிது காம்புடன் வெட்டுங்கள்.
- code: harvest_colour
  text:
    en: Pick when the fruit is full-sized and its skin starts to change colour.
    hi: फल पूरे आकार का हो जाए और छिलके का रंग बदलने लगे, तब तोड़ें।
    ta: பழம் முழு அளவை அடைந்து தோல் நிறம் மாறத் தொடங்கியதும் பறியுங்கள்.
- code: harvest_ripe
  text:
    en: Pick only when the fruit has its full colour and taste, as it does not sweeten afterwards.
    hi: फल में पूरा रंग और स्वाद आने पर ही तोड़ें, क्योंकि तोड़ने के बाद मिठास नहीं बढ़ती।
    ta: பறித்த பின் இனிப்பு கூடாது என்பதால், முழு நிறமும் சுவையும் வந்த பிறகே பறியுங்கள்.
- code: harvest_tops
  text:
    en: Dig when the leaves turn yellow and start to dry, and stop watering about two weeks before.
    hi: पत्तियां पीली होकर सूखने लगें तब खुदाई करें, और करीब दो हफ्ते पहले पानी बंद कर दें।
    ta: இலைகள் மஞ்சளாகிக் காயத் தொடங்கியதும் தோண்டுங்கள்; சுமார் இரண்டு வாரம் முன்பே தண்ணீரை நிறுத்துங்கள்.
- code: harvest_root
  text:
    en: Pull the roots from moist soil once they reach market size, before they turn woody or pithy.
    hi: जड़ें बिकने लायक मोटी होते ही, सख्त या खोखली होने से पहले, नम मिट्टी से उखाड़ लें।
    ta: கிழங்கு விற்பனை அளவை அடைந்ததும், நார் பிடிக்கும் முன் ஈர மண்ணிலிருந்து பிடுங்குங்கள்.
- code: harvest_leaf
  text:
    en: Cut the leaves while they are full-sized and tender, before the plants flower.
    hi: फूल आने से पहले, पत्तियां पूरी बढ़ी और नरम हों तब काटें।
    ta: பூக்கும் முன், இலைகள் முழு அளவில் இளசாக இருக்கும்போது அறுங்கள்.
- code: harvest_seed
  text:
    en: Cut in the morning once most seed heads or pods have turned yellow-brown, before they shatter.
    hi: ज़्यादातर दाने या फलियां पीली-भूरी हो जाएं तो झड़ने से पहले सुबह के समय काटें।
    ta: பெரும்பாலான கதிர்களோ காய்களோ மஞ்சள் பழுப்பானதும், உதிரும் முன் காலையில் அறுங்கள்.
- code: harvest_umbel
  text:
    en: Pick the heads in several rounds as the full-grown seed turns yellowish green, and dry them in shade.
    hi: दाने भरकर पीले-हरे होने पर गुच्छों को कई बार में तोड़ें और छाया में सुखाएं।
    ta: விதை முற்றி மஞ்சள் கலந்த பச்சையானதும் கொத்துகளைப் பல தடவையாகப் பறித்து நிழலில் உலர்த்துங்கள்.
- code: harvest_herb
  text:
    en: Cut on a dry, sunny day once the lower leaves start to turn yellow.
    hi: नीचे की पत्तियां पीली पड़ने लगें तो सूखे, धूप वाले दिन कटाई करें।
    ta: அடி இலைகள் மஞ்சளாகத் தொடங்கியதும் வெயில் உள்ள வறண்ட நாளில் அறுங்கள்.
- code: harvest_fodder
  text:
    en: Cut a few fingers above the ground, and again about every month.
    hi: ज़मीन से कुछ अंगुल ऊपर से काटें, फिर करीब हर महीने कटाई लें।
    ta: தரையிலிருந்து சில விரல் உயரத்தில் அறுத்து, பிறகு மாதந்தோறும் அறுங்கள்.
- code: harvest_flower
  text:
    en: Pick in the cool of the morning, and keep the flowers in shade.
    hi: सुबह ठंडक में फूल तोड़ें और छाया में रखें।
    ta: காலைக் குளிரில் பூக்களைப் பறித்து நிழலில் வையுங்கள்.
