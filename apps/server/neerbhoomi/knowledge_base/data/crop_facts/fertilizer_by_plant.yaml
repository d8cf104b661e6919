# Trees, bushes and vines without a guide. Superphosphate is the single grade (16 % P2O5).
- kinds: [fertilizer.dose]
  crops: [guava]
  text:
    en: Give each full-grown guava tree 1.1 kg of urea, 3 kg of superphosphate and 800 grams of potash in March and again in October.
    hi: अमरूद के हर बड़े पेड़ को मार्च में और फिर अक्टूबर में 1.1 किलो यूरिया, 3 किलो सिंगल सुपर फास्फेट और 800 ग्राम पोटाश दें।
    ta: வளர்ந்த ஒவ்வொரு கொய்யா மரத்துக்கும் மார்ச்சிலும் மீண்டும் அக்டோபரிலும் 1.1 கிலோ யூரியா, 3 கிலோ சூப்பர் பாஸ்பேட், 800 கிராம் பொட்டாஷ் இடுங்கள்.
  details:
    - en: Young trees need much less. Spread it on moist soil under the edge of the canopy, with rotted manure.
      hi: छोटे पेड़ों को बहुत कम चाहिए। इसे सड़ी गोबर खाद के साथ पेड़ के फैलाव के नीचे नम मिट्टी में डालें।
      ta: இளம் மரங்களுக்கு மிகக் குறைவாகவே தேவை. மக்கிய எருவுடன், கிளைப் பரப்பின் விளிம்பில் ஈர மண்ணில் இடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [fertilizer.dose]
  crops: [pomegranate]
  text:
    en: Give each full-grown pomegranate tree 1.3 kg of urea, 3 kg of superphosphate and 2 kg of potash over the year, in split doses.
    hi: अनार के हर बड़े पेड़ को साल भर में, किस्तों में 1.3 किलो यूरिया, 3 किलो सिंगल सुपर फास्फेट और 2 किलो पोटाश दें।
    ta: வளர்ந்த ஒவ்வொரு மாதுளை மரத்துக்கும் ஆண்டுக்கு, பிரித்துப் பிரித்து 1.3 கிலோ யூரியா, 3 கிலோ சூப்பர் பாஸ்பேட், 2 கிலோ பொட்டாஷ் இடுங்கள்.
  details:
    - en: Young trees need much less. Spread it on moist soil under the edge of the canopy, with rotted manure.
      hi: छोटे पेड़ों को बहुत कम चाहिए। इसे सड़ी गोबर खाद के साथ पेड़ के फैलाव के नीचे नम मिट्टी में डालें।
      ta: இளம் மரங்களுக்கு மிகக் குறைவாகவே தேவை. மக்கிய எருவுடன், கிளைப் பரப்பின் விளிம்பில் ஈர மண்ணில் இடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [fertilizer.dose]
  crops: [sapota]
  text:
    en: Give each full-grown sapota tree 2.2 kg of urea, 6 kg of superphosphate and 2.5 kg of potash in September or October.
    hi: चीकू के हर बड़े पेड़ को सितंबर या अक्टूबर में 2.2 किलो यूरिया, 6 किलो सिंगल सुपर फास्फेट और 2.5 किलो पोटाश दें।
    ta: வளர்ந்த ஒவ்வொரு சப்போட்டா மரத்துக்கும் செப்டம்பர் அல்லது அக்டோபரில் 2.2 கிலோ யூரியா, 6 கிலோ சூப்பர் பாஸ்பேட், 2.5 கிலோ பொட்டாஷ் இடுங்கள்.
  details:
    - en: Young trees need much less. Spread it on moist soil under the edge of the canopy, with rotted manure.
      hi: छोटे पेड़ों को बहुत कम चाहिए। इसे सड़ी गोबर खाद के साथ पेड़ के फैलाव के नीचे नम मिट्टी में डालें।
      ta: இளம் மரங்களுக்கு மிகக் குறைவாகவே தேவை. மக்கிய எருவுடன், கிளைப் பரப்பின் விளிம்பில் ஈர மண்ணில் இடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [fertilizer.dose]
  crops: [amla]
  text:
    en: Give each full-grown amla tree 400 grams of urea, 3 kg of superphosphate and 300 grams of potash after pruning.
    hi: आंवले के हर बड़े पेड़ को छंटाई के बाद 400 ग्राम यूरिया, 3 किलो सिंगल सुपर फास्फेट और 300 ग्राम पोटाश दें।
    ta: வளர்ந்த ஒவ்வொரு நெல்லி மரத்துக்கும் கவாத்துக்குப் பின் 400 கிராம் யூரியா, 3 கிலோ சூப்பர் பாஸ்பேட், 300 கிராம் பொட்டாஷ் இடுங்கள்.
  details:
    - en: Young trees need much less. Spread it on moist soil under the edge of the canopy, with rotted manure.
      hi: छोटे पेड़ों को बहुत कम चाहिए। इसे सड़ी गोबर खाद के साथ पेड़ के फैलाव के नीचे नम मिट्टी में डालें।
      ta: இளம் மரங்களுக்கு மிகக் குறைவாகவே தேவை. மக்கிய எருவுடன், கிளைப் பரப்பின் விளிம்பில் ஈர மண்ணில் இடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [fertilizer.dose]
  crops: [ber]
  text:
    en: Give each full-grown ber tree 1.1 kg of urea, 1.25 kg of superphosphate and 800 grams of potash after pruning.
    hi: बेर के हर बड़े पेड़ को छंटाई के बाद 1.1 किलो यूरिया, 1.25 किलो सिंगल सुपर फास्फेट और 800 ग्राम पोटाश दें।
    ta: வளர்ந்த ஒவ்வொரு இலந்தை மரத்துக்கும் கவாத்துக்குப் பின் 1.1 கிலோ யூரியா, 1.25 கிலோ சூப்பர் பாஸ்பேட், 800 கிராம் பொட்டாஷ் இடுங்கள்.
  details:
    - en: Young trees need much less. Spread it on moist soil under the edge of the canopy, with rotted manure.
      hi: छोटे पेड़ों को बहुत कम चाहिए। इसे सड़ी गोबर खाद के साथ पेड़ के फैलाव के नीचे नम मिट्टी में डालें।
      ta: இளம் மரங்களுக்கு மிகக் குறைவாகவே தேவை. மக்கிய எருவுடன், கிளைப் பரப்பின் விளிம்பில் ஈர மண்ணில் இடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [fertilizer.dose]
  crops: [jackfruit]
  text:
    en: Give each full-grown jackfruit tree 800 grams of urea, 1.25 kg of superphosphate and 400 grams of potash in June and again in October.
    hi: कटहल के हर बड़े पेड़ को जून में और फिर अक्टूबर में 800 ग्राम यूरिया, 1.25 किलो सिंगल सुपर फास्फेट और 400 ग्राम पोटाश दें।
    ta: வளர்ந்த ஒவ்வொரு பலா மரத்துக்கும் ஜூனிலும் மீண்டும் அக்டோபரிலும் 800 கிராம் யூரியா, 1.25 கிலோ சூப்பர் பாஸ்பேட், 400 கிராம் பொட்டாஷ் இடுங்கள்.
  details:
    - en: Young trees need much less. Spread it on moist soil under the edge of the canopy, with rotted manure.
      hi: छोटे पेड़ों को बहुत कम चाहिए। इसे सड़ी गोबर खाद के साथ पेड़ के फैलाव के नीचे नम मिट्टी में डालें।
      ta: இளம் மரங்களுக்கு மிகக் குறைவாகவே தேவை. மக்கிய எருவுடன், கிளைப் பரப்பின் விளிம்பில் ஈர மண்ணில் இடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [fertilizer.dose]
  crops: [cashew]
  text:
    en: Give each full-grown cashew tree 1.1 kg of urea, 1.25 kg of superphosphate and 500 grams of potash in October or November.
    hi: काजू के हर बड़े पेड़ को अक्टूबर या नवंबर में 1.1 किलो यूरिया, 1.25 किलो सिंगल सुपर फास्फेट और 500 ग्राम पोटाश दें।
    ta: வளர்ந்த ஒவ்வொரு முந்திரி மரத்துக்கும் அக்டோபர் அல்லது நவம்பரில் 1.1 கிலோ யூரியா, 1.25 கிலோ சூப்பர் பாஸ்பேட், 500 கிராம் பொட்டாஷ் இடுங்கள்.
  details:
    - en: Young trees need much less. Spread it on moist soil under the edge of the canopy, with rotted manure.
      hi: छोटे पेड़ों को बहुत कम चाहिए। इसे सड़ी गोबर खाद के साथ पेड़ के फैलाव के नीचे नम मिट्टी में डालें।
      ta: இளம் மரங்களுக்கு மிகக் குறைவாகவே தேவை. மக்கிய எருவுடன், கிளைப் பரப்பின் விளிம்பில் ஈர மண்ணில் இடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [fertilizer.dose]
  crops: [arecanut]
  text:
    en: Give each full-grown arecanut tree 220 grams of urea, 250 grams of superphosphate and 230 grams of potash every year after the rains.
    hi: सुपारी के हर बड़े पेड़ को हर साल बारिश के बाद 220 ग्राम यूरिया, 250 ग्राम सिंगल सुपर फास्फेट और 230 ग्राम पोटाश दें।
    ta: வளர்ந்த ஒவ்வொரு பாக்கு மரத்துக்கும் ஆண்டுதோறும் மழைக்குப் பின் 220 கிராம் யூரியா, 250 கிராம் சூப்பர் பாஸ்பேட், 230 கிராம் பொட்டாஷ் இடுங்கள்.
  details:
    - en: Young trees need much less. Spread it on moist soil under the edge of the canopy, with rotted manure.
      hi: छोटे पेड़ों को बहुत कम चाहिए। इसे सड़ी गोबर खाद के साथ पेड़ के फैलाव के नीचे नम मिट्टी में डालें।
      ta: இளம் மரங்களுக்கு மிகக் குறைவாகவே தேவை. மக்கிய எருவுடன், கிளைப் பரப்பின் விளிம்பில் ஈர மண்ணில் இடுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [fertilizer.dose]
  crops: [papaya]
  text:
    en: Give each papaya plant 110 grams of urea, 310 grams of superphosphate and 85 grams of potash every two months, from the third month after planting.
    hi: पपीते के हर पौधे को तीसरे महीने से हर दो महीने पर 110 ग्राम यूरिया, 310 ग्राम सिंगल सुपर फास्फेट और 85 ग्राम पोटाश दें।
    ta: ஒவ்வொரு பப்பாளிச் செடிக்கும் மூன்றாம் மாதம் முதல் இரண்டு மாதத்துக்கு ஒருமுறை 110 கிராம் யூரியா, 310 கிராம் சூப்பர் பாஸ்பேட், 85 கிராம் பொட்டாஷ் இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [apple]
  text:
    en: For each year of an apple tree's age, up to ten, give 150 grams of urea, 220 grams of superphosphate and 115 grams of potash. Apply the urea before bud break and the rest in December.
    hi: सेब के पेड़ को दस साल तक, उम्र के हर साल के हिसाब से 150 ग्राम यूरिया, 220 ग्राम सिंगल सुपर फास्फेट और 115 ग्राम पोटाश दें। यूरिया कली फूटने से पहले और बाकी दिसंबर में डालें।
    ta: ஆப்பிள் மரத்துக்கு, பத்து வயது வரை ஒவ்வொரு வயதுக்கும் 150 கிராம் யூரியா, 220 கிராம் சூப்பர் பாஸ்பேட், 115 கிராம் பொட்டாஷ் வீதம் இடுங்கள். யூரியாவை மொட்டு விடும் முன்பும், மற்றவற்றை டிசம்பரிலும் இடுங்கள்.
  sources: [model_written]

- kinds: [fertilizer.dose]
  crops: [drumstick]
  text:
    en: Give each drumstick plant 100 grams of urea, 95 grams of superphosphate and 50 grams of potash at three months. Repeat the urea at six months.
    hi: सहजन के हर पौधे को तीन महीने पर 100 ग्राम यूरिया, 95 ग्राम सिंगल सुपर फास्फेट और 50 ग्राम पोटाश दें। छह महीने पर उतना ही यूरिया फिर दें।
    ta: ஒவ்வொரு முருங்கைச் செடிக்கும் மூன்றாம் மாதம் 100 கிராம் யூரியா, 95 கிராம் சூப்பர் பாஸ்பேட், 50 கிராம் பொட்டாஷ் இடுங்கள். ஆறாம் மாதம் அதே அளவு யூரியா இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [jasmine]
  text:
    en: Give each jasmine bush 65 grams of urea, 375 grams of superphosphate and 100 grams of potash with manure after the November pruning, and again in June or July.
    hi: मोगरे की हर झाड़ी को नवंबर की छंटाई के बाद और फिर जून या जुलाई में गोबर खाद के साथ 65 ग्राम यूरिया, 375 ग्राम सिंगल सुपर फास्फेट और 100 ग्राम पोटाश दें।
    ta: ஒவ்வொரு மல்லிகைச் செடிக்கும் நவம்பர் கவாத்துக்குப் பின்பும், மீண்டும் ஜூன் அல்லது ஜூலையிலும் எருவுடன் 65 கிராம் யூரியா, 375 கிராம் சூப்பர் பாஸ்பேட், 100 கிராம் பொட்டாஷ் இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [rose]
  text:
    en: Give each rose bush 13 grams of urea, 75 grams of superphosphate and 20 grams of potash with manure after the October pruning, and again in July.
    hi: गुलाब के हर पौधे को अक्टूबर की छंटाई के बाद और फिर जुलाई में गोबर खाद के साथ 13 ग्राम यूरिया, 75 ग्राम सिंगल सुपर फास्फेट और 20 ग्राम पोटाश दें।
    ta: ஒவ்வொரு ரோஜாச் செடிக்கும் அக்டோபர் கவாத்துக்குப் பின்பும், மீண்டும் ஜூலையிலும் எருவுடன் 13 கிராம் யூரியா, 75 கிராம் சூப்பர் பாஸ்பேட், 20 கிராம் பொட்டாஷ் இடுங்கள்.
  sources: [tnau_horticulture]

- kinds: [fertilizer.dose]
  crops: [snake_gourd]
  text:
    en: Give each pit of snake gourd 13 grams of urea, 75 grams of superphosphate and 20 grams of potash at sowing. Add 22 grams of urea after a month.
    hi: चिचिंडे के हर गड्ढे में बुवाई पर 13 ग्राम यूरिया, 75 ग्राम सिंगल सुपर फास्फेट और 20 ग्राम पोटाश डालें। एक महीने बाद 22 ग्राम यूरिया दें।
    ta: புடலையின் ஒவ்வொரு குழிக்கும் அடியுரமாக 13 கிராம் யூரியா, 75 கிராம் சூப்பர் பாஸ்பேட், 20 கிராம் பொட்டாஷ் இடுங்கள். ஒரு மாதம் கழித்து 22 கிராம் யூரியா இடுங்கள்.
  sources: [tnau_horticulture]
