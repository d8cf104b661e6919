# Cases that a crop's usual fertilizer schedule does not cover.
- kinds: [fertilizer.dose]
  crops: [okra, garlic, capsicum, bottle_gourd, bitter_gourd, ridge_gourd, sponge_gourd, ash_gourd, round_gourd, pumpkin, muskmelon, carrot, radish, turnip, broccoli, spinach, colocasia, sweet_potato, cowpea, guar, lablab, linseed, berseem, lucerne, oats, mint, coriander, cumin, fenugreek, fennel, marigold, tuberose, ginger, guava, pomegranate, sapota, amla, ber, jackfruit, cashew, arecanut, papaya, apple, drumstick, jasmine, rose, snake_gourd]
  attributes: [spray]
  text:
    en: As a leaf feed, spray 75 grams of 19-19-19 per 15-litre tank in the evening. Never spray an amount meant for the soil.
    hi: पत्तों पर देने के लिए 15 लीटर की टंकी में 75 ग्राम 19-19-19 घोलकर शाम को छिड़कें। मिट्टी वाली मात्रा कभी न छिड़कें।
    ta: இலைவழி உரமாக 15 லிட்டர் டேங்குக்கு 75 கிராம் 19-19-19 கலந்து மாலையில் தெளியுங்கள். மண்ணில் இடும் அளவை ஒருபோதும் தெளிக்காதீர்கள்.
  sources: [model_written]

- kinds: [fertilizer.dose]
  crops: [rice]
  attributes: [basmati]
  text:
    en: Give basmati 1121 and 1718 only 36 kg of urea an acre, and 1509 and 1847 54 kg. Apply half at three weeks after transplanting and half at six.
    hi: बासमती 1121 और 1718 को सिर्फ 36 किलो यूरिया प्रति एकड़ दें, और 1509 और 1847 को 54 किलो। आधा रोपाई के तीन हफ्ते बाद और आधा छह हफ्ते बाद डालें।
    ta: பாஸ்மதி 1121, 1718 ரகங்களுக்கு ஏக்கருக்கு 36 கிலோ யூரியாவும், 1509, 1847 ரகங்களுக்கு 54 கிலோவும் போதும். நட்ட மூன்றாம் வாரம் பாதியும் ஆறாம் வாரம் பாதியும் இடுங்கள்.
  sources: [pau_kharif]

- kinds: [fertilizer.dose]
  crops: [rice]
  attributes: [nursery]
  text:
    en: For a paddy nursery of 160 square metres, enough for an acre, mix in rotted manure, 1 kg of urea, 2.5 kg of superphosphate and 1.5 kg of zinc sulphate at sowing.
    hi: एक एकड़ के लिए धान की 160 वर्ग मीटर नर्सरी में बुवाई पर सड़ी गोबर खाद, 1 किलो यूरिया, 2.5 किलो सिंगल सुपर फास्फेट और 1.5 किलो जिंक सल्फेट मिलाएं।
    ta: ஒரு ஏக்கருக்கான 160 சதுர மீட்டர் நெல் நாற்றங்காலில், விதைக்கும்போது மக்கிய எரு, 1 கிலோ யூரியா, 2.5 கிலோ சூப்பர் பாஸ்பேட், 1.5 கிலோ ஜிங்க் சல்பேட் இடுங்கள்.
  sources: [pau_kharif]
